import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { useSingerNotices } from '../../../../src/client/room/useSingerNotices'
import { useRoomNavigation } from '../../navigation/useRoomNavigation'
import { MicVocalIcon } from '../../ui/icons'
import { Text } from '../../ui/Text'
import { colors, commonStyles, MAX_BAR_FONT_SCALE } from '../../ui/theme'

export function NextSingerBanner({ style }: { style?: ViewStyle }): ReactElement | null {
  const { nextSingerBanner } = useSingerNotices(useRoomNavigation())
  if (!nextSingerBanner) return null
  return (
    <View style={[commonStyles.row, styles.banner, style]}>
      <MicVocalIcon color={colors.onAccent} size={16} strokeWidth={2.5} />
      <Text variant="smallLabel" color={colors.onAccent} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {nextSingerBanner}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', paddingVertical: 3, backgroundColor: colors.accent }
})
