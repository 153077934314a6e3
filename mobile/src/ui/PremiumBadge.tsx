import type { ReactElement } from 'react'
import { useTranslate } from '../../../src/client/i18n/useTranslate'
import { Badge } from './Badge'
import { CrownIcon } from './icons'
import { colors } from './theme'

export function PremiumBadge(): ReactElement {
  const translate = useTranslate()
  return <Badge icon={CrownIcon} color={colors.accent} label={translate('common.premium')} />
}
