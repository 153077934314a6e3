import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatInitial } from '../../../src/client/format'
import { Text } from './Text'
import { colors, radii } from './theme'

interface AvatarProps {
  name: string
  color: string
}

export function Avatar({ name, color }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: color }]}>
      <Text variant="subtitle" color={colors.onAccent} allowFontScaling={false}>
        {formatInitial(name)}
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
