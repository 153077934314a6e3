import type { ChannelFilter, VideoIdPage, YoutubeClient } from '../youtube/youtube-client'
import type { StoredSource } from './source-store'

/** Each page spends one of the day's few searches, and later pages are less relevant. */
export const MAX_QUERY_PAGE_COUNT = 4

export interface SourcePage extends VideoIdPage {
  playlistId?: string
}

function createChannelFilter(reference: string): ChannelFilter {
  if (reference.startsWith('@')) return { forHandle: reference }
  if (reference.startsWith('user/')) return { forUsername: reference.slice('user/'.length) }
  return { id: [reference] }
}

/** Fetches the next page of the pass in progress. A null `nextPageToken` completes the pass. */
export async function fetchSourcePage(
  youtube: YoutubeClient,
  source: StoredSource
): Promise<SourcePage> {
  const pageToken = source.pageToken ?? undefined
  switch (source.kind) {
    case 'playlist':
      return youtube.fetchPlaylistPage(source.reference, pageToken)
    case 'query': {
      const page = await youtube.fetchSearchPage(source.reference, pageToken)
      return source.pageCount + 1 < MAX_QUERY_PAGE_COUNT ? page : { ...page, nextPageToken: null }
    }
    case 'channel': {
      const playlistId =
        source.playlistId ??
        (await youtube.fetchUploadsPlaylistId(createChannelFilter(source.reference)))
      const { videoIds, nextPageToken } = await youtube.fetchPlaylistPage(playlistId, pageToken)
      const hasReachedLastPass = videoIds.some(videoId => videoId === source.stopVideoId)
      return { playlistId, videoIds, nextPageToken: hasReachedLastPass ? null : nextPageToken }
    }
  }
}
