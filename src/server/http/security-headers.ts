import type { RequestHandler } from 'express'
import helmet from 'helmet'

const YOUTUBE_ORIGINS = ['https://www.youtube.com', 'https://www.youtube-nocookie.com']
/** Has no scheme, because the Cast sender script loads its framework by a scheme-relative URL. */
const CAST_SCRIPT_HOST = 'www.gstatic.com'
/** The Cast receiver framework reaches its device's platform on a port that the device chooses. */
const CAST_PLATFORM_SOURCE = 'ws://localhost:*'
/** The inline script with which @vitejs/plugin-legacy starts the display's bundle. */
const LEGACY_LOADER_HASH = "'sha256-ysgIWujJSAmVE1S/N4MvuUaAtGJOkl+6NrwPiJwp14c='"

export function createSecurityHeaders(publicUrl: string): RequestHandler {
  return helmet({
    // The YouTube player refuses to play without a Referer (error 153).
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", ...YOUTUBE_ORIGINS, CAST_SCRIPT_HOST, LEGACY_LOADER_HASH],
        frameSrc: ["'self'", ...YOUTUBE_ORIGINS],
        imgSrc: ["'self'", 'data:', publicUrl, 'https://i.ytimg.com'],
        // Older TV browsers do not match a WebSocket URL against 'self'.
        connectSrc: [
          "'self'",
          publicUrl.replace(/^http/, 'ws'),
          request => (request.url?.startsWith('/cast') ? CAST_PLATFORM_SOURCE : '')
        ],
        upgradeInsecureRequests: null
      }
    }
  })
}
