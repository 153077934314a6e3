import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from './Text'
import { colors, radii } from './theme'

interface AvatarProps {
  name: string
  color: string
}

export function Avatar({ name, color }: AvatarProps): ReactElement {
  const [initial] = Array.from(name.toUpperCase())
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: color }]}>
      <Text variant="subtitle" color={colors.onAccent} allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule
  }
})
