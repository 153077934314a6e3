import { catalogRoutes } from '../../shared/protocol/catalog'
import type { ServerContext } from '../context'
import type { VideoSearch } from './video-search'

export function addCatalogRoutes(
  { api }: ServerContext,
  { videoSearch }: { videoSearch: VideoSearch }
): void {
  api.addRoute(catalogRoutes.searchVideos, ({ input }) => videoSearch.searchVideos(input))

  api.addRoute(catalogRoutes.searchVideosLive, async ({ input, session }) => ({
    videos: await videoSearch.searchVideosLive(input.q, session.user.id)
  }))
}
