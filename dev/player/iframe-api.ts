import {
  PLAYER_STATES,
  type PlayerCommand,
  type PlayerInfo,
  type PlayerNotification,
  type PlayerScenario
} from './messages'

declare global {
  interface Window {
    fakePlayerScenario?: PlayerScenario
    /** Every player that this page has constructed, oldest first. */
    fakePlayers: FakePlayer[]
  }
}

/** Stands in for `YT.Player`: methods post to an iframe, and getters return what it last posted. */
class FakePlayer {
  readonly commands: PlayerCommand[] = []
  info: PlayerInfo | null = null
  private readonly iframe = document.createElement('iframe')

  constructor(
    target: HTMLElement,
    private readonly options: YT.PlayerOptions
  ) {
    this.iframe.src = '/dev/player/embed.html'
    this.iframe.title = 'YouTube video player'
    this.iframe.allow = 'autoplay'
    this.iframe.width = String(options.width ?? 640)
    this.iframe.height = String(options.height ?? 360)
    window.addEventListener('message', this.handleMessage)
    target.parentNode?.replaceChild(this.iframe, target)
    window.fakePlayers.push(this)
  }

  cueVideoById = (settings: YT.VideoByIdSettings): void => this.openVideo(settings, false)
  loadVideoById = (settings: YT.VideoByIdSettings): void => this.openVideo(settings, true)
  playVideo = (): void => this.sendCommand({ type: 'play' })
  pauseVideo = (): void => this.sendCommand({ type: 'pause' })
  stopVideo = (): void => this.sendCommand({ type: 'stop' })
  seekTo = (positionSec: number): void => this.sendCommand({ type: 'seek', positionSec })
  setVolume = (volume: number): void => this.sendCommand({ type: 'setVolume', volume })
  mute = (): void => this.sendCommand({ type: 'setMuted', isMuted: true })
  unMute = (): void => this.sendCommand({ type: 'setMuted', isMuted: false })
  getCurrentTime = (): number | undefined => this.info?.positionSec
  getDuration = (): number | undefined => this.info?.durationSec
  getPlayerState = (): number | undefined => this.info?.state

  destroy(): void {
    window.removeEventListener('message', this.handleMessage)
    this.iframe.remove()
  }

  sendCommand(command: PlayerCommand): void {
    if (!this.info) throw new TypeError(`Player command "${command.type}" was sent before onReady`)
    this.commands.push(command)
    this.iframe.contentWindow?.postMessage(command, location.origin)
  }

  private openVideo({ videoId, startSeconds = 0 }: YT.VideoByIdSettings, autoplay: boolean): void {
    const { errorCodes, bufferingMs, advertSec } = window.fakePlayerScenario ?? {}
    this.sendCommand({
      type: 'open',
      videoId,
      startSec: startSeconds,
      autoplay,
      errorCode: errorCodes?.[videoId]?.shift(),
      bufferingMs,
      advertSec
    })
  }

  private handleMessage = (message: MessageEvent<PlayerNotification>): void => {
    if (message.source !== this.iframe.contentWindow) return
    const { info, eventName, data } = message.data
    this.info = info
    if (eventName) this.options.events?.[eventName]?.({ target: this, data } as never)
  }
}

window.fakePlayers ??= []
setTimeout(() => {
  Object.assign(window, { YT: { Player: FakePlayer, PlayerState: PLAYER_STATES } })
  window.onYouTubeIframeAPIReady?.()
})
