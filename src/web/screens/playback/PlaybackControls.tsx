import { Pause, Play, RotateCcw, SkipForward, Volume2 } from 'lucide-react'
import type { ReactNode } from 'react'
import type { NowPlaying } from '../../../client/playback/useNowPlaying'
import { useVolume } from '../../../client/playback/useVolume'
import { bindButton } from '../../ui/bind-controls'
import { IconButton } from '../../ui/IconButton'
import styles from './NowPlayingDock.module.css'

function VolumeSlider(): ReactNode {
  const { label, volume, setVolume, isDisabled, note } = useVolume()
  if (note) return <p className={styles.volume}>{note}</p>
  return (
    <div className={styles.volume}>
      <Volume2 size={18} />
      <input
        type="range"
        aria-label={label}
        value={volume}
        disabled={isDisabled}
        onChange={event => setVolume(event.target.valueAsNumber)}
      />
    </div>
  )
}

export function PlaybackControls({ nowPlaying }: { nowPlaying: NowPlaying }): ReactNode {
  return (
    <div className={styles.controls}>
      <IconButton icon={RotateCcw} variant="filled" {...bindButton(nowPlaying.replayButton)} />
      <IconButton
        icon={nowPlaying.isPaused ? Play : Pause}
        variant="white"
        {...bindButton(nowPlaying.playPauseButton)}
      />
      <IconButton icon={SkipForward} variant="filled" {...bindButton(nowPlaying.skipButton)} />
      <VolumeSlider />
    </div>
  )
}
