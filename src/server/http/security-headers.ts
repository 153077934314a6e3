import type { RequestHandler } from 'express'
import helmet from 'helmet'

const YOUTUBE_ORIGINS = ['https://www.youtube.com', 'https://www.youtube-nocookie.com']
const CAST_SCRIPT_ORIGIN = 'https://www.gstatic.com'
/** The Cast receiver framework reaches the Chromecast's own platform through this socket. */
const CAST_PLATFORM_ORIGIN = 'ws://localhost:8008'
/** The inline script with which @vitejs/plugin-legacy starts the display's bundle. */
const LEGACY_LOADER_HASH = "'sha256-ysgIWujJSAmVE1S/N4MvuUaAtGJOkl+6NrwPiJwp14c='"

export function createSecurityHeaders(publicUrl: string): RequestHandler {
  return helmet({
    // The YouTube player refuses to play without a Referer (error 153).
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", ...YOUTUBE_ORIGINS, CAST_SCRIPT_ORIGIN, LEGACY_LOADER_HASH],
        frameSrc: ["'self'", ...YOUTUBE_ORIGINS],
        imgSrc: ["'self'", 'data:', publicUrl, 'https://i.ytimg.com'],
        // Older TV browsers do not match a WebSocket URL against 'self'.
        connectSrc: ["'self'", publicUrl.replace(/^http/, 'ws'), CAST_PLATFORM_ORIGIN],
        upgradeInsecureRequests: null
      }
    }
  })
}
