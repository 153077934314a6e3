import type { BrowserContext, Route, WebSocketRoute } from '@playwright/test'
import { FAKE_PLAYER_FILES, FAKE_PLAYER_SCRIPT_URL } from '../../../dev/player-routes'
import { YOUTUBE_PLAYER_SCRIPT_URL } from '../../../src/server/catalog/catalog-config'

const GOOGLE_URL = /^https?:\/\/[^/]*(youtube(-nocookie)?|ytimg|gstatic|google(apis|video)?)\.com\//

async function fulfillWithPlayerFile(route: Route, path: string) {
  const { contentType, readBody } = FAKE_PLAYER_FILES[path]
  await route.fulfill({ contentType, body: await readBody() })
}

/** Answers YouTube's IFrame API with the fake player, and aborts every other request to Google. */
export async function interceptGoogleRequests(context: BrowserContext) {
  await context.route(GOOGLE_URL, route => route.abort())
  await context.route(YOUTUBE_PLAYER_SCRIPT_URL, async scriptRoute => {
    // A server that names the real script does not serve the fake player's iframe.
    for (const path of Object.keys(FAKE_PLAYER_FILES)) {
      await context.route(`**${path}`, route => fulfillWithPlayerFile(route, path))
    }
    await fulfillWithPlayerFile(scriptRoute, FAKE_PLAYER_SCRIPT_URL)
  })
}

/** Returns a switch for the Socket.IO connections of the pages that `context` opens afterwards. */
export async function interceptSockets(context: BrowserContext) {
  let isOnline = true
  const sockets: WebSocketRoute[] = []
  await context.route(/\/socket\.io\//, route => (isOnline ? route.fallback() : route.abort()))
  await context.routeWebSocket(/\/socket\.io\//, async socket => {
    if (isOnline) sockets.push(socket, socket.connectToServer())
    else await socket.close()
  })
  return {
    async goOffline() {
      isOnline = false
      await Promise.all(sockets.splice(0).map(socket => socket.close()))
    },
    goOnline() {
      isOnline = true
    }
  }
}
