import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { ControlButton } from '../../../../src/client/action'
import type { NowPlaying } from '../../../../src/client/playback/useNowPlaying'
import { IconButton } from '../../ui/IconButton'
import { PauseIcon, PlayIcon, RotateCcwIcon, SkipForwardIcon } from '../../ui/icons'
import { commonStyles, sizes } from '../../ui/theme'
import { useLayout } from '../../ui/useLayout'
import { VolumeSlider } from './VolumeSlider'

function bindButton({ label, isDisabled, onSelect }: ControlButton): {
  label: string
  disabled: boolean
  onPress: () => void
} {
  return { label, disabled: isDisabled, onPress: onSelect }
}

export function PlaybackControls({ nowPlaying }: { nowPlaying: NowPlaying }): ReactElement {
  const { isShort } = useLayout()
  return (
    <View style={commonStyles.row}>
      <IconButton icon={RotateCcwIcon} variant="filled" {...bindButton(nowPlaying.replayButton)} />
      <IconButton
        icon={nowPlaying.isPaused ? PlayIcon : PauseIcon}
        variant="solid"
        size={isShort ? sizes.touchTarget : sizes.button}
        {...bindButton(nowPlaying.playPauseButton)}
      />
      <IconButton icon={SkipForwardIcon} variant="filled" {...bindButton(nowPlaying.skipButton)} />
      <VolumeSlider />
    </View>
  )
}
