import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { Banner } from '../../ui/Banner'
import { WifiOffIcon } from '../../ui/icons'
import { spacing } from '../../ui/theme'

export function ReconnectingBanner(): ReactElement {
  const translate = useTranslate()
  return (
    <Banner
      icon={WifiOffIcon}
      isWarning
      message={translate('common.reconnecting')}
      style={styles.banner}
    />
  )
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.md,
    marginTop: spacing.sm
  }
})
