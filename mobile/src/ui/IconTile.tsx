import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { LucideIcon } from './icons'
import { colors } from './theme'

interface IconTileProps {
  icon: LucideIcon
  size?: number
  color?: string
}

/** A decorative icon on a tinted, rounded square. */
export function IconTile({
  icon: Icon,
  size = 40,
  color = colors.accent
}: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.32 }]}>
      <Icon color={color} size={size / 2} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentTint }
})
