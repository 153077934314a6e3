import { FAKE_VIDEOS } from '../catalog/fake-videos'
import { drawLyrics } from './draw-lyrics'
import { FakePlayback } from './fake-playback'
import type { PlayerCommand, PlayerEventName, PlayerNotification } from './messages'

const FRAME_INTERVAL_MS = 100
const UNKNOWN_VIDEO = { title: 'Karaoke', durationSec: 215 }

const media = document.querySelector('video') as HTMLVideoElement
const playback = new FakePlayback(media, publishState)

function publishState(eventName?: PlayerEventName, data?: number): void {
  const notification: PlayerNotification = { info: playback.getInfo(), eventName, data }
  parent.postMessage(notification, location.origin)
  drawLyrics(notification.info, playback.metadata.title)
}

function runCommand(command: PlayerCommand): void | Promise<void> {
  switch (command.type) {
    case 'open': {
      const video = FAKE_VIDEOS.find(({ videoId }) => videoId === command.videoId)
      return playback.open(command, video ?? UNKNOWN_VIDEO)
    }
    case 'seek':
      return playback.seek(command.positionSec)
    case 'fail':
      return playback.fail(command.errorCode)
    case 'setVolume':
      media.volume = command.volume / 100
      return publishState()
    case 'setMuted':
      media.muted = command.isMuted
      return publishState()
    default:
      return playback[command.type]()
  }
}

let commandQueue = Promise.resolve()

function enqueueCommand(command: PlayerCommand): void {
  commandQueue = commandQueue.then(() => runCommand(command))
}

window.addEventListener('message', message => enqueueCommand(message.data))
window.addEventListener('click', () => {
  enqueueCommand({ type: playback.isRunning() ? 'pause' : 'play' })
})
window.addEventListener('load', () => publishState('onReady'))
setInterval(() => {
  if (!playback.isRunning()) return
  publishState()
  playback.finishIfDue()
}, FRAME_INTERVAL_MS)
