import { WifiOff } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { Banner } from '../../ui/Banner'

export function ReconnectingBanner(): ReactNode {
  const translate = useTranslate()
  return <Banner tone="warning" icon={WifiOff} message={translate('common.reconnecting')} />
}
