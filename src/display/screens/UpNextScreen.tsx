import type { ReactElement } from 'react'
import { PHASE_DURATIONS_MS } from '../../shared/limits'
import type { RoomSnapshot } from '../../shared/protocol/room-state'
import { computePlaybackOrder } from '../../shared/room/playback-order'
import { Countdown } from '../ui/Countdown'
import { JoinCard } from '../ui/JoinCard'
import { RoomFrame } from '../ui/RoomFrame'
import { getSinger } from '../ui/singer'
import { SingerName } from '../ui/SingerName'
import { useStage } from '../useStage'
import type { EntryScreenProps } from './entry-screen-props'

const LATER_ENTRY_COUNT = 3

function LaterEntries({ snapshot }: { snapshot: RoomSnapshot }): ReactElement {
  const { messages } = useStage()
  const { room, members, entries } = snapshot
  const playbackOrder = computePlaybackOrder({ rotation: room.rotation, members, entries })
  return (
    <section className="later">
      <div className="later-header">
        <h2 className="section-label">{messages.upNext.later}</h2>
        <p className="caption">{messages.room.attribution}</p>
      </div>
      {playbackOrder.length === 0 && (
        <p className="card later-empty">{messages.upNext.nobodyLater}</p>
      )}
      <ol className="later-list">
        {playbackOrder.slice(0, LATER_ENTRY_COUNT).map(entry => {
          const { name, color } = getSinger(entry, members)
          return (
            <li key={entry.id} className="card later-entry">
              <bdi className="later-singer truncated" style={{ color }}>
                {name}
              </bdi>
              <bdi className="caption truncated">{entry.title}</bdi>
            </li>
          )
        })}
      </ol>
    </section>
  )
}

export function UpNextScreen({ snapshot, entry, singer }: EntryScreenProps): ReactElement {
  const { upNext } = useStage().messages
  const { room } = snapshot
  return (
    <RoomFrame
      snapshot={snapshot}
      glowColor={singer.color}
      footer={<LaterEntries snapshot={snapshot} />}
    >
      <Countdown
        room={room}
        durationMs={PHASE_DURATIONS_MS.upNext}
        color={singer.color}
        size="small"
      />
      <div className="main-column">
        <h1 className="singer-heading">
          {upNext.title} <SingerName singer={singer} />
          <span className="visually-hidden"> – </span>
          <bdi className="song-title">{entry.title}</bdi>
        </h1>
      </div>
      <JoinCard room={room} size="small" />
    </RoomFrame>
  )
}
