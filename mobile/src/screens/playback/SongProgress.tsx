import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { usePlaybackProgress } from '../../../../src/client/playback/usePlaybackProgress'
import { ProgressBar } from '../../ui/ProgressBar'
import { Text } from '../../ui/Text'
import { commonStyles, MAX_BAR_FONT_SCALE } from '../../ui/theme'
import { useLayout } from '../../ui/useLayout'

export function SongProgress(): ReactElement {
  const translate = useTranslate()
  const { fraction, elapsedLabel, durationLabel } = usePlaybackProgress()
  const { isShort } = useLayout()
  const progressBar = (
    <ProgressBar label={translate('room.playback.progress')} fraction={fraction} />
  )
  if (isShort) return progressBar
  return (
    <View style={commonStyles.row}>
      <Text variant="time" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {elapsedLabel}
      </Text>
      {progressBar}
      <Text variant="time" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {durationLabel}
      </Text>
    </View>
  )
}
