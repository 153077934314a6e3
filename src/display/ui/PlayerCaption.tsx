import type { ReactElement } from 'react'
import type { RoomSnapshot } from '../../shared/protocol/room-state'
import { findCurrentEntry } from '../../shared/room/entries'
import { FrameHeader } from './FrameHeader'
import { getSinger } from './singer'

/** Names the room above a shrunken player, and the singer and the song below it. */
export function PlayerCaption({ snapshot }: { snapshot: RoomSnapshot }): ReactElement | null {
  const entry = findCurrentEntry(snapshot)
  if (!entry) return null
  const { name, color } = getSinger(entry, snapshot.members)
  return (
    <>
      <div className="player-header">
        <FrameHeader roomName={snapshot.room.name} />
      </div>
      <p className="player-caption">
        <bdi className="player-singer truncated" style={{ color }}>
          {name}
        </bdi>
        <bdi className="caption truncated">{entry.title}</bdi>
      </p>
    </>
  )
}
