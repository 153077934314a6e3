import { expect, test, vi } from 'vitest'
import { PLAYER_STATES } from '../../../dev/player/messages'
import { YouTubePlayer } from '../../../src/display/playback/youtube-player'

const METHOD_NAMES = ['loadVideoById', 'cueVideoById', 'stopVideo', 'setVolume', 'mute', 'unMute']

/** Returns an adapter whose IFrame player is ready and has been asked for a first video. */
async function startPlayer() {
  const iframePlayer = Object.fromEntries(METHOD_NAMES.map(name => [name, vi.fn()]))
  const createPlayer = vi.fn().mockResolvedValue(iframePlayer)
  const player = new YouTubePlayer(createPlayer)
  function openVideo(videoId: string, autoplay = true) {
    const events = []
    player.openVideo({ videoId, startSec: 0, autoplay }, event => events.push(event))
    return events
  }
  openVideo('first')
  await vi.waitFor(() => expect(iframePlayer.loadVideoById).toHaveBeenCalled())
  const [{ onStateChange, onError }] = createPlayer.mock.lastCall
  const emitState = (data: number) => onStateChange({ data })
  const emitError = (data: number) => onError({ data })
  return { player, iframePlayer, openVideo, emitState, emitError }
}

test('a late end of the previous video does not end the next one', async () => {
  const { openVideo, emitState } = await startPlayer()
  emitState(PLAYER_STATES.PLAYING)

  const events = openVideo('second')
  emitState(PLAYER_STATES.ENDED)

  expect(events).toEqual([])
})

test('an error that may belong to the previous video counts only when it recurs', async () => {
  const { openVideo, emitError } = await startPlayer()
  const events = openVideo('second')

  emitError(150)
  expect(events).toEqual([])

  emitError(150)
  expect(events).toEqual([{ type: 'failed', failure: { errorCode: 150 } }])
})

test('stops a video that starts after the player was stopped and hidden', async () => {
  const { player, iframePlayer, emitState } = await startPlayer()
  player.stopVideo()

  emitState(PLAYER_STATES.PLAYING)

  expect(iframePlayer.stopVideo).toHaveBeenCalledTimes(2)
})

test('cues a video again if it starts behind the Up next screen', async () => {
  const { iframePlayer, openVideo, emitState } = await startPlayer()
  const events = openVideo('second', false)

  emitState(PLAYER_STATES.PLAYING)

  expect(iframePlayer.cueVideoById).toHaveBeenCalledTimes(2)
  expect(events).toEqual([])
})

test('volume 0 is silent although unMute raises the volume', async () => {
  const { player, iframePlayer } = await startPlayer()
  let playerVolume = 100
  iframePlayer.setVolume.mockImplementation(volume => (playerVolume = volume))
  iframePlayer.unMute.mockImplementation(() => (playerVolume ||= 5))

  player.setAudio({ volume: 0, isMuted: false })

  expect(playerVolume).toBe(0)
})
