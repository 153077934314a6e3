import { join } from 'node:path'
import { Router, type RequestHandler } from 'express'
import expressStaticGzip from 'express-static-gzip'

const WEB_SECTIONS = [
  'join',
  'pair',
  'rooms',
  'sign-in',
  'playlists',
  'account',
  'upgrade',
  'privacy',
  'terms'
]
const WEB_PAGE_PATHS = ['/', ...WEB_SECTIONS.map(section => `/${section}{/*path}`)]

/** Serves precompressed files. Vite names everything under `assets/` by its content hash. */
function serveFiles(directory: string): RequestHandler {
  return expressStaticGzip(directory, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      redirect: false,
      setHeaders(response, path) {
        const isHashed = path.startsWith(join(directory, 'assets'))
        response.setHeader(
          'Cache-Control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache'
        )
      }
    }
  })
}

function servePage(directory: string, fileName: string): RequestHandler {
  return (_request, response) => response.sendFile(fileName, { root: directory })
}

/** Serves the `web` and `display` builds in `buildDirectory`. */
export function createPagesRouter(buildDirectory: string): Router {
  const webDirectory = join(buildDirectory, 'web')
  const displayDirectory = join(buildDirectory, 'display')
  return Router()
    .get('/tv', servePage(displayDirectory, 'tv.html'))
    .get('/cast', servePage(displayDirectory, 'cast.html'))
    .get(WEB_PAGE_PATHS, servePage(webDirectory, 'index.html'))
    .use('/display', serveFiles(displayDirectory))
    .use(serveFiles(webDirectory))
}
