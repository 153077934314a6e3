import type { ReactElement } from 'react'
import type { RoomSnapshot } from '../../shared/protocol/room-state'
import { findCurrentEntry } from '../../shared/room/entries'
import { getFaultReason } from '../playback/playback-target'
import { getSinger } from '../ui/singer'
import { useSessionState, useStage } from '../useStage'
import { ConnectingScreen, DisconnectedScreen, ReplacedScreen } from './ConnectionScreens'
import { FaultScreen, InterruptedScreen, UnavailableScreen } from './FailureScreens'
import { IdleScreen } from './IdleScreen'
import { PairScreen } from './PairScreen'
import { RatingScreen } from './RatingScreen'
import { RecapScreen } from './RecapScreen'
import { ScoreScreen } from './ScoreScreen'
import { UpNextScreen } from './UpNextScreen'

function PhaseScreen({ snapshot }: { snapshot: RoomSnapshot }): ReactElement {
  const { room, members } = snapshot
  const entry = findCurrentEntry(snapshot)
  if (room.phase === 'idle' || !entry) return <IdleScreen snapshot={snapshot} />

  const props = { snapshot, entry, singer: getSinger(entry, members) }
  const faultReason = getFaultReason(room)
  if (faultReason && room.phase !== 'unavailable') {
    return <FaultScreen {...props} reason={faultReason} />
  }
  switch (room.phase) {
    case 'upNext':
      return <UpNextScreen key={entry.id} {...props} />
    case 'video':
      return <InterruptedScreen {...props} />
    case 'rating':
      return <RatingScreen {...props} />
    case 'score':
      return <ScoreScreen {...props} />
    case 'unavailable':
      return <UnavailableScreen {...props} />
  }
}

/** The screen to show while the player is hidden. */
export function CurrentScreen(): ReactElement {
  const { isEmbedded } = useStage()
  const { isReplaced, endedRoom, snapshot, pairCode, isOnline, hasBeenPaired } = useSessionState()
  if (isReplaced) return <ReplacedScreen />
  if (endedRoom) return <RecapScreen roomName={endedRoom.name} recap={endedRoom.recap} />
  if (snapshot) return <PhaseScreen snapshot={snapshot} />
  if (!pairCode || !isOnline) return <ConnectingScreen />
  if (!isEmbedded) return <PairScreen pairCode={pairCode} />
  return hasBeenPaired ? <DisconnectedScreen /> : <ConnectingScreen />
}
