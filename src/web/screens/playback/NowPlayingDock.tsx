import { Star } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useNowPlaying } from '../../../client/playback/useNowPlaying'
import { usePlaybackProgress } from '../../../client/playback/usePlaybackProgress'
import { useRatingSheet } from '../../../client/rating/useRatingSheet'
import { Button } from '../../ui/Button'
import { NextSingerBanner } from '../../ui/NextSingerBanner'
import { ProgressBar } from '../../ui/ProgressBar'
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
  const { song, phaseLabel, commandLabel } = nowPlaying
  if (!song) return null
  return (
    <section aria-label={translate('room.playback.title')} className={`card ${styles.dock}`}>
      <NextSingerBanner />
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
