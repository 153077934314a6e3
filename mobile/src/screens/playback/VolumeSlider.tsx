import Slider from '@react-native-community/slider'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useVolume } from '../../../../src/client/playback/useVolume'
import { Volume2Icon } from '../../ui/icons'
import { Text } from '../../ui/Text'
import { colors, commonStyles, MAX_BAR_FONT_SCALE, sizes, spacing } from '../../ui/theme'

export function VolumeSlider(): ReactElement {
  const { label, volume, setVolume, isDisabled, note } = useVolume()

  if (note) {
    return (
      <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={commonStyles.fill}>
        {note}
      </Text>
    )
  }
  return (
    <View style={styles.container}>
      <Volume2Icon color={colors.textSecondary} size={18} />
      <Slider
        accessibilityRole="adjustable"
        accessibilityLabel={label}
        maximumValue={100}
        step={1}
        tapToSeek
        value={volume}
        disabled={isDisabled}
        onValueChange={setVolume}

        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.white}
        style={styles.slider}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  slider: { flex: 1, height: sizes.touchTarget }
})
