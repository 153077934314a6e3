import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../src/client/i18n/useTranslate'
import { Backdrop } from '../ui/Backdrop'
import { Button } from '../ui/Button'
import { Mark } from '../ui/Mark'
import { Text } from '../ui/Text'
import { colors, commonStyles, spacing } from '../ui/theme'

export const RETRY_DELAY_MS = 10_000

export function TvRetryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const translate = useTranslate()

  useEffect(() => {
    const timer = setTimeout(onRetry, RETRY_DELAY_MS)
    return () => clearTimeout(timer)
  }, [onRetry])

  return (
    <View style={commonStyles.fill}>
      <Backdrop />
      <View style={styles.content}>
        <Mark size={96} />
        <Text role="heading" variant="display" isCentered>
          {translate('screens.tv.unreachableTitle')}
        </Text>
        <Text variant="subtitle" color={colors.textSecondary} isCentered>
          {translate('screens.tv.unreachableMessage')}
        </Text>
        <Button
          hasTVPreferredFocus
          label={translate('common.retry')}
          onPress={onRetry}
          style={styles.focusedButton}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: '5%'
  },
  focusedButton: {
    minWidth: 200,
    marginTop: spacing.lg,
    outlineWidth: 3,
    outlineOffset: 3,
    outlineStyle: 'solid',
    outlineColor: colors.accent
  }
})
