import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { LucideIcon } from './icons'
import { IconTile } from './IconTile'
import { Text } from './Text'
import { colors, spacing } from './theme'
import { useLayout } from './useLayout'

interface EmptyStateProps {
  icon: LucideIcon
  title?: string
  /** One sentence that names the next action. */
  message: string
  /** The buttons for that action. */
  children?: ReactNode
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { isShort } = useLayout()
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={isShort ? 44 : 64} />
      {!!title && (
        <Text role="heading" variant="subtitle" isCentered>
          {title}
        </Text>
      )}
      <Text color={colors.textSecondary} isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md
  },
  message: { width: '100%', maxWidth: 320 }
})
