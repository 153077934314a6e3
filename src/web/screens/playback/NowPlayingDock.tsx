import { MicVocal, Star } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useNowPlaying } from '../../../client/playback/useNowPlaying'
import { usePlaybackProgress } from '../../../client/playback/usePlaybackProgress'
import { useRatingSheet } from '../../../client/rating/useRatingSheet'
import { useSingerNotices } from '../../../client/room/useSingerNotices'
import { Button } from '../../ui/Button'
import { ProgressBar } from '../../ui/ProgressBar'
import { useRoomNavigation } from '../room/useRoomNavigation'
import styles from './NowPlayingDock.module.css'
import { PlaybackControls } from './PlaybackControls'

function SongProgress(): ReactNode {
  const translate = useTranslate()
  const { fraction, elapsedLabel, durationLabel } = usePlaybackProgress()
  return (
    <ProgressBar
      label={translate('room.playback.progress')}
      fraction={fraction}
      startLabel={<span className="mono">{elapsedLabel}</span>}
      endLabel={<span className="mono">{durationLabel}</span>}
    />
  )
}

/** Renders nothing while no song has its turn. */
export function NowPlayingDock(): ReactNode {
  const translate = useTranslate()
  const nowPlaying = useNowPlaying()
  const ratingSheet = useRatingSheet()
  const { nextSingerBanner } = useSingerNotices(useRoomNavigation())
  const { song, phaseLabel, commandLabel } = nowPlaying
  if (!song) return null
  return (
    <section aria-label={translate('room.playback.title')} className={`card ${styles.dock}`}>
      {nextSingerBanner && (
        <strong className={styles.nextSinger}>
          <MicVocal size={16} strokeWidth={2.5} />
          {nextSingerBanner}
        </strong>
      )}
      <div className={styles.content}>
        <div className={styles.song}>
          <strong dir="auto" className="truncate" style={{ color: song.singerColor }}>
            {song.singerName}
          </strong>
          <span role="status" className={`truncate ${styles.status}`}>
            {commandLabel ?? phaseLabel}
          </span>
          <strong dir="auto" className={`truncate ${styles.title}`}>
            {song.title}
          </strong>
        </div>
        <SongProgress />
        {ratingSheet.canReopen ? (
          <Button variant="tinted" isCompact icon={Star} onClick={ratingSheet.openSheet}>
            {translate('room.rating.open')}
          </Button>
        ) : (
          <PlaybackControls nowPlaying={nowPlaying} />
        )}
      </div>
    </section>
  )
}
