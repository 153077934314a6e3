import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radii } from './theme'

interface ProgressBarProps {
  label: string
  /** From 0 to 1. */
  fraction: number
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const percentage = fraction * 100
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={styles.track}
    >
      <View style={[styles.indicator, { width: `${percentage}%` }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 1,
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.capsule,
    backgroundColor: colors.cardBorderTop
  },
  indicator: { height: '100%', backgroundColor: colors.accent }
})
