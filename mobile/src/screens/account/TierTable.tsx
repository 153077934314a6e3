import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { FeatureRow } from '../../../../src/client/premium/useTiers'
import { RowGroup } from '../../ui/RowGroup'
import { Text } from '../../ui/Text'
import { colors, commonStyles, MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme'

function TierCells({ label, freeValue, premiumValue }: FeatureRow): ReactElement {
  const valueProps = {
    isCentered: true,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
    style: styles.value
  }
  return (
    <View style={[commonStyles.row, styles.row]}>
      <Text variant="small" color={colors.text} style={commonStyles.fill}>
        {label}
      </Text>
      <Text variant="small" {...valueProps}>
        {freeValue}
      </Text>
      <Text variant="smallLabel" color={colors.accent} {...valueProps}>
        {premiumValue}
      </Text>
    </View>
  )
}

/** React Native has no table semantics, so each row's accessible name includes the column names. */
export function TierTable({ rows }: { rows: FeatureRow[] }): ReactElement {
  const translate = useTranslate()
  const freeLabel = translate('premium.free')
  const premiumLabel = translate('common.premium')
  return (
    <RowGroup>
      <View aria-hidden>
        <TierCells label="" freeValue={freeLabel} premiumValue={premiumLabel} />
      </View>
      {rows.map(row => (
        <View
          key={row.label}
          accessible
          aria-label={`${row.label}. ${freeLabel}: ${row.freeValue}. ${premiumLabel}: ${row.premiumValue}`}
        >
          <TierCells {...row} />
        </View>
      ))}
    </RowGroup>
  )
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingStart: spacing.lg, paddingEnd: spacing.sm, paddingVertical: 10 },
  value: { width: '27%' }
})
