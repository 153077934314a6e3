/// <reference types="youtube" />

export type IframePlayerEvents = Pick<YT.Events, 'onStateChange' | 'onError' | 'onAutoplayBlocked'>

declare global {
  interface Window {
    onYouTubeIframeAPIReady?: () => void
  }
}

const LOAD_TIMEOUT_MS = 20_000

function loadIframeApi(scriptUrl: string): Promise<void> {
  if (window.YT?.Player) return Promise.resolve()
  // The script only loads a second script, and skips that step while an earlier run's `YT` exists.
  Object.assign(window, { YT: undefined })

  const script = document.createElement('script')
  return new Promise<void>((resolve, reject) => {
    window.onYouTubeIframeAPIReady = resolve
    const rejectLoad = (): void => reject(new Error(`Cannot load the IFrame API from ${scriptUrl}`))
    setTimeout(rejectLoad, LOAD_TIMEOUT_MS)
    script.onerror = rejectLoad
    script.src = scriptUrl
    document.head.appendChild(script)
  }).finally(() => script.remove())
}

/** Adds a player to `container` and resolves when it accepts commands. A rejected call can be repeated. */
export async function createIframePlayer(
  scriptUrl: string,
  container: HTMLElement,
  events: IframePlayerEvents
): Promise<YT.Player> {
  await loadIframeApi(scriptUrl)
  return new Promise((resolve, reject) => {
    const readyTimer = setTimeout(() => {
      reject(new Error(`The player did not emit onReady within ${LOAD_TIMEOUT_MS} ms`))
      player.destroy()
      container.textContent = ''
    }, LOAD_TIMEOUT_MS)

    const player = new YT.Player(container.appendChild(document.createElement('div')), {
      width: '100%',
      height: '100%',
      playerVars: {
        controls: 0,
        disablekb: 1,
        fs: 0,
        hl: document.documentElement.lang,
        iv_load_policy: 3,
        origin: location.origin,
        playsinline: 1,
        rel: 0
      },
      events: {
        ...events,
        onReady() {
          clearTimeout(readyTimer)
          resolve(player)
        }
      }
    })
  })
}
