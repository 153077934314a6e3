import { noop } from 'es-toolkit'

/** Prevents the screensaver where the browser has the Wake Lock API and grants the lock. */
export function keepScreenAwake(): void {
  function requestWakeLock(): void {
    if (!document.hidden) navigator.wakeLock?.request('screen').catch(noop)
  }
  requestWakeLock()
  // The browser releases the lock whenever the page is hidden.
  document.addEventListener('visibilitychange', requestWakeLock)
}
