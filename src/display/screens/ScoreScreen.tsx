import { range } from 'es-toolkit'
import type { ReactElement } from 'react'
import { colors, singerColors } from '../../shared/theme'
import { DotRing } from '../ui/DotRing'
import { RoomFrame } from '../ui/RoomFrame'
import { SingerName } from '../ui/SingerName'
import { Stars } from '../ui/Stars'
import { useCountUp } from '../ui/useCountUp'
import { useStage } from '../useStage'
import type { EntryScreenProps } from './entry-screen-props'

const MAX_SCORE = 100
const POINTS_PER_STAR = 20
const RING_COLORS = range(5).flatMap(() => singerColors)

function ScoreRing({ score }: { score: number | null }): ReactElement {
  const { label, noRatings } = useStage().messages.score
  const shownScore = useCountUp(score ?? 0)
  const dotColors = RING_COLORS.map((color, index) =>
    index / RING_COLORS.length < shownScore / MAX_SCORE ? color : colors.cardBorderTop
  )
  return (
    <DotRing dotColors={dotColors} size="large">
      {score === null ? (
        <p className="no-ratings">{noRatings}</p>
      ) : (
        <output className="score" aria-label={label} aria-busy={shownScore !== score}>
          {shownScore}
        </output>
      )}
      <Stars starCount={shownScore / POINTS_PER_STAR} />
    </DotRing>
  )
}

export function ScoreScreen({ snapshot, entry, singer }: EntryScreenProps): ReactElement {
  const { score } = useStage().messages
  return (
    <RoomFrame snapshot={snapshot} glowColor={singer.color}>
      <div className="main-column">
        <h1 className="singer-heading">
          {score.applause} <SingerName singer={singer} />
        </h1>
        <bdi className="song-title">{entry.title}</bdi>
      </div>
      <ScoreRing score={entry.score} />
    </RoomFrame>
  )
}
