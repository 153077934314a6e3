import { Star } from 'lucide-react'
import type { ReactElement } from 'react'
import { PHASE_DURATIONS_MS } from '../../shared/limits'
import { Chip } from '../ui/Chip'
import { Countdown } from '../ui/Countdown'
import { Message } from '../ui/Message'
import { RoomFrame } from '../ui/RoomFrame'
import { SingerName } from '../ui/SingerName'
import { useStage } from '../useStage'
import type { EntryScreenProps } from './entry-screen-props'

export function RatingScreen({ snapshot, entry, singer }: EntryScreenProps): ReactElement {
  const { rating } = useStage().messages
  const { room } = snapshot
  const footer = <bdi className="caption truncated">{entry.title}</bdi>
  return (
    <RoomFrame snapshot={snapshot} glowColor={singer.color} footer={footer}>
      <div className="main-column">
        <h1 className="singer-heading">
          <Message template={rating.title} values={{ name: <SingerName singer={singer} /> }} />
        </h1>
        <p className="instruction">{rating.hint}</p>
        <p className="chip-row">
          <Chip icon={Star} tone="accent">
            <Message template={rating.count} values={{ count: room.ratingCount }} />
          </Chip>
        </p>
      </div>
      <Countdown
        room={room}
        durationMs={PHASE_DURATIONS_MS.rating}
        color={singer.color}
        size="large"
      />
    </RoomFrame>
  )
}
