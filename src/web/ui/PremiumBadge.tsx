import { Crown } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../client/i18n/useTranslate'
import { Badge } from './Badge'

export function PremiumBadge(): ReactNode {
  const translate = useTranslate()
  return (
    <Badge tone="accent" icon={Crown}>
      {translate('common.premium')}
    </Badge>
  )
}
