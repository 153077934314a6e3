import { noop } from 'es-toolkit'

/** Call it from a user gesture. Where full screen is missing or refused, the page stays as it is. */
export function enterFullscreen(): void {
  const page: HTMLElement & { webkitRequestFullscreen?(): void } = document.documentElement
  if (document.fullscreenElement) return
  if (page.requestFullscreen) page.requestFullscreen().catch(noop)
  else page.webkitRequestFullscreen?.()
}
