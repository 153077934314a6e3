import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from './Text'
import { colors, spacing } from './theme'

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="smallLabel" color={colors.textSecondary} style={styles.title}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs }
})
