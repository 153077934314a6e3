import type { ReactElement } from 'react'
import { useTranslate } from '../../../src/client/i18n/useTranslate'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { colors, spacing } from './theme'

export function LoadingState(): ReactElement {
  const translate = useTranslate()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={styles.container}
    >
      <ActivityIndicator size="large" color={colors.accent} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter
  }
})
