import { memoize } from 'es-toolkit'
import type { ServerContext } from '../../src/server/context'
import { drawThumbnail } from './draw-thumbnail'

const getThumbnail = memoize(drawThumbnail)

export function getThumbnailPath(videoId: string): string {
  return `/dev/thumbnails/${videoId}.png`
}

export function addThumbnailRoute({ api }: ServerContext): void {
  api.expressRouter.get('/dev/thumbnails/:videoId.png', (request, response) => {
    response
      .type('png')
      .set('Cache-Control', 'public, max-age=86400')
      // A page opened at 127.0.0.1 loads thumbnails from PUBLIC_URL, which is another origin.
      .set('Cross-Origin-Resource-Policy', 'cross-origin')
      .send(getThumbnail(request.params.videoId))
  })
}
