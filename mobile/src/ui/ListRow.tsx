import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { LucideIcon } from './icons'
import { Text } from './Text'
import { colors, commonStyles, sizes, spacing } from './theme'
import { Touchable, type TouchableProps } from './Touchable'

export interface ListRowProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  title: string
  description?: string
  icon?: LucideIcon
  /** The colour of `title` and `icon`. */
  color?: string
  /** Shown beside `title`. */
  badge?: ReactNode
  leading?: ReactNode
  trailing?: ReactNode
  /** Makes the whole row one button. */
  onPress?: () => void
}

export function ListRow({
  title,
  description,
  icon: Icon,
  color = colors.text,
  badge,
  leading,
  trailing,
  onPress,
  style,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {Icon ? <Icon color={color} size={22} /> : leading}
      <View style={commonStyles.fill}>
        <View style={styles.titleLine}>
          <Text variant="label" color={color}>
            {title}
          </Text>
          {badge}
        </View>
        {!!description && <Text variant="small">{description}</Text>}
      </View>
      {trailing}
    </>
  )
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>
  return (
    <Touchable onPress={() => onPress()} style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.settingsRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm }
})
