import { enterFullscreen } from './fullscreen'
import type { RemoteControl } from './remote-control'
import { getRemoteKey } from './remote-keys'

const CURSOR_IDLE_TIMEOUT_MS = 3000

/** A click on the player moves the focus into its iframe, which would then receive every key. */
function keepKeyboardFocus(): void {
  window.addEventListener('blur', () => {
    setTimeout(() => {
      if (!(document.activeElement instanceof HTMLIFrameElement)) return
      document.activeElement.blur()
      window.focus()
    })
  })
}

function hideIdleCursor(): void {
  let idleTimer: ReturnType<typeof setTimeout>
  window.addEventListener('mousemove', () => {
    const { classList } = document.body
    classList.add('has-cursor')
    clearTimeout(idleTimer)
    idleTimer = setTimeout(() => classList.remove('has-cursor'), CURSOR_IDLE_TIMEOUT_MS)
  })
}

/** Passes keys and clicks to `remote`. With `allowsFullscreen`, OK and clicks also enter full screen. */
export function listenForInput(remote: RemoteControl, allowsFullscreen: boolean): void {
  window.addEventListener('keydown', event => {
    const key = getRemoteKey(event)
    if (!key) return
    event.preventDefault()
    if (event.repeat) return
    remote.handleKey(key)
    // Browsers do not count Escape or Back as user activation.
    if (key !== 'back') remote.handleUserActivation()
    if (key === 'ok' && allowsFullscreen) enterFullscreen()
  })
  window.addEventListener('click', () => {
    remote.handleUserActivation()
    if (allowsFullscreen) enterFullscreen()
  })
  keepKeyboardFocus()
  hideIdleCursor()
}
