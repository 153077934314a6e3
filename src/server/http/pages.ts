import { join } from 'node:path'
import { Router, type Request, type RequestHandler } from 'express'
import expressStaticGzip from 'express-static-gzip'
import { xContentTypeOptions } from 'helmet'
import { selectLanguage } from '../../shared/i18n/languages'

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
const PRECOMPRESSION_OPTIONS = { enableBrotli: true, orderPreference: ['br'], index: false }

/** Vite names every asset by its content hash, so a cached copy never needs validation. */
function serveAssets(directory: string): RequestHandler {
  return expressStaticGzip(directory, {
    ...PRECOMPRESSION_OPTIONS,
    serveStatic: {
      redirect: false,
      immutable: true,
      maxAge: '1y',
      etag: false,
      lastModified: false
    }
  })
}

function servePage(directory: string, getFileName: (request: Request) => string): RequestHandler {
  const serveFile = expressStaticGzip(directory, {
    ...PRECOMPRESSION_OPTIONS,
    serveStatic: { setHeaders: response => response.appendHeader('Vary', 'Accept-Language') }
  })
  return (request, response, next) => {
    request.url = `/${getFileName(request)}`
    serveFile(request, response, next)
  }
}

function getWebPageFileName(request: Request): string {
  return `index.${selectLanguage(request.acceptsLanguages())}.html`
}

/** Mounted before the security headers, which apply to documents and add 1 kB to a response. */
export function createAssetsRouter(buildDirectory: string): Router {
  return Router()
    .use(xContentTypeOptions())
    .use('/assets', serveAssets(join(buildDirectory, 'web/assets')))
    .use('/display/assets', serveAssets(join(buildDirectory, 'display/assets')))
}

/** Serves the documents of the `web` and `display` builds in `buildDirectory`. */
export function createPagesRouter(buildDirectory: string): Router {
  const displayDirectory = join(buildDirectory, 'display')
  const serveTvPage = servePage(displayDirectory, () => 'tv.html')
  const serveCastPage = servePage(displayDirectory, () => 'cast.html')
  const serveWebPage = servePage(join(buildDirectory, 'web'), getWebPageFileName)
  return Router()
    .get('/tv', serveTvPage)
    .get('/cast', serveCastPage)
    .get(WEB_PAGE_PATHS, serveWebPage)
}
