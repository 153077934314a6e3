import { clamp, range } from 'es-toolkit'
import { Pause } from 'lucide-react'
import { useSyncExternalStore, type ReactElement } from 'react'
import { SECOND_MS } from '../../shared/limits'
import type { Room } from '../../shared/protocol/room-state'
import { colors } from '../../shared/theme'
import { useStage } from '../useStage'
import { DotRing } from './DotRing'

const TICK_INTERVAL_MS = 100

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS)
  return () => clearInterval(timer)
}

interface CountdownProps {
  room: Room
  durationMs: number
  color: string
  size: 'small' | 'large'
}

/** The seconds left in the room's phase, with one dot for each. */
export function Countdown({ room, durationMs, color, size }: CountdownProps): ReactElement {
  const { session } = useStage()
  const { phaseEndsAt, phaseRemainingMs } = room
  const remainingSec = useSyncExternalStore(subscribeToTicks, () => {
    const remainingMs = phaseEndsAt ? phaseEndsAt - session.getServerTime() : phaseRemainingMs
    return Math.ceil(clamp(remainingMs ?? 0, 0, durationMs) / SECOND_MS)
  })
  const dotColors = range(durationMs / SECOND_MS).map(index =>
    index < remainingSec ? color : colors.cardBorderTop
  )
  return (
    <DotRing dotColors={dotColors} size={size}>
      {phaseEndsAt ? (
        <span className="dot-ring-number" role="timer">
          {remainingSec}
        </span>
      ) : (
        <Pause className="dot-ring-icon" />
      )}
    </DotRing>
  )
}
