import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { useNextSingerBanner } from '../../../src/client/room/useNextSingerBanner'
import { MicVocalIcon } from './icons'
import { Text } from './Text'
import { colors, commonStyles, MAX_BAR_FONT_SCALE } from './theme'

export function NextSingerBanner({ style }: { style?: ViewStyle }): ReactElement | null {
  const message = useNextSingerBanner()
  if (!message) return null
  return (
    <View style={[commonStyles.row, styles.banner, style]}>
      <MicVocalIcon color={colors.onAccent} size={16} strokeWidth={2.5} />
      <Text variant="smallLabel" color={colors.onAccent} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingVertical: 3, backgroundColor: colors.accent }
})
