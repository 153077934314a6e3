import { RetryTimer } from '../retry-timer'
import type { DisplaySession } from '../session/display-session'
import { PlaybackController } from './playback-controller'
import { computePlaybackTarget, getFaultReason } from './playback-target'
import type { Player } from './player'

/** Nobody attends the TV, so it retries the faults that can end by themselves. */
function retryFaults(session: DisplaySession, controller: PlaybackController): void {
  const roomRetryTimer = new RetryTimer(() => void session.sendCommand('play'))
  const videoRetryTimer = new RetryTimer(() => controller.reloadVideo())

  function updateTimers(): void {
    const { snapshot, displayId } = session.store.getState()
    const { status } = controller.store.getState()
    const isPrimary = snapshot?.room.tvDeviceId === displayId
    const faultReason = snapshot && getFaultReason(snapshot.room)
    const isTransientFault = faultReason === 'scriptLoad' || faultReason === 'network'
    roomRetryTimer.setEnabled(isPrimary && isTransientFault)
    videoRetryTimer.setEnabled(!isPrimary && status === 'failed')
    if (status === 'playing') {
      roomRetryTimer.resetDelay()
      videoRetryTimer.resetDelay()
    }
  }
  session.store.subscribe(updateTimers)
  controller.store.subscribe(updateTimers)
}

/** Makes `player` follow the room of `session` for the lifetime of the page. */
export function startPlayback(session: DisplaySession, player: Player): PlaybackController {
  const controller = new PlaybackController(player, session)
  let wasOnline = false
  session.store.subscribe(() => {
    const { snapshot, displayId, isOnline } = session.store.getState()
    controller.setTarget(snapshot && computePlaybackTarget(snapshot, displayId))
    if (isOnline && !wasOnline) controller.sendReport()
    wasOnline = isOnline
  })
  retryFaults(session, controller)
  return controller
}
