import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { uniqBy } from 'es-toolkit'
import { useMemo } from 'react'
import { MINUTE_MS } from '../../shared/limits'
import { catalogRoutes, type Genre, type Video } from '../../shared/protocol/catalog'
import { hasErrorCode } from '../../shared/protocol/errors'
import { appendKaraokeKeyword, containsLink } from '../../shared/search-query'
import { getLoadState, type LoadState } from '../api/load-state'
import { translateError } from '../i18n/translate-error'
import { useTranslate } from '../i18n/useTranslate'
import { useClient } from '../useClient'

const RESULTS_STALE_TIME_MS = 5 * MINUTE_MS

export interface VideoResults extends LoadState {
  /** False when `error` explains why a pasted link cannot play. */
  canRetry: boolean
  /** True while the results of the previous query are still shown. */
  isRefreshing: boolean
  /** Says that no title has every word. */
  approximateNote: string | null
  hasMore: boolean
  isLoadingMore: boolean
  /** Why the next page failed; `loadMore` retries. */
  loadMoreError: string | null
  loadMore: () => void
  /** Whether to offer "Search YouTube for more". */
  canSearchLive: boolean
  isSearchingLive: boolean
  /** Why the live search failed, or that it found nothing new. */
  liveSearchMessage: string | null
  searchLive: () => void
}

/** Each query has its own cache entry, so a slow earlier response never replaces a later one. */
export function useVideoResults(
  query: string,
  genre: Genre | null
): VideoResults & { videos: Video[] } {
  const { sessions } = useClient()
  const translate = useTranslate()
  const { searchVideos, searchVideosLive } = catalogRoutes
  const keywordQuery = query && appendKaraokeKeyword(query)
  const input = { q: keywordQuery || undefined, genre: genre ?? undefined }

  const catalogQuery = useInfiniteQuery({
    queryKey: [searchVideos.path, input],
    queryFn: ({ pageParam }) =>
      sessions.sendRequest(searchVideos, { ...input, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: RESULTS_STALE_TIME_MS
  })
  // A live search spends quota, so only `searchLive` starts it.
  const liveQuery = useQuery({
    queryKey: [searchVideosLive.path, input],
    queryFn: () => sessions.sendRequest(searchVideosLive, { q: keywordQuery }),
    enabled: false
  })

  const pages = catalogQuery.data?.pages
  const liveVideos = liveQuery.data?.videos
  const isApproximate = pages?.[0]?.isApproximate ?? false
  const { videos, hasNewLiveVideos } = useMemo(() => {
    const getVideoId = (video: Video): string => video.videoId
    const catalogVideos = uniqBy(pages?.flatMap(page => page.videos) ?? [], getVideoId)
    const mergedVideos = uniqBy([...catalogVideos, ...(liveVideos ?? [])], getVideoId)
    return { videos: mergedVideos, hasNewLiveVideos: mergedVideos.length > catalogVideos.length }
  }, [pages, liveVideos])

  function getLiveSearchMessage(): string | null {
    if (liveQuery.error) return translateError(translate, liveQuery.error)
    return liveVideos && !hasNewLiveVideos ? translate('room.search.noLiveResults') : null
  }

  const { error, isPlaceholderData, isFetchNextPageError } = catalogQuery
  const hasMore = catalogQuery.hasNextPage && !isPlaceholderData
  const hasCurrentResults = pages !== undefined && !isPlaceholderData
  const isQuotaSpent = hasErrorCode(
    liveQuery.error,
    'youtubeQuotaExceeded',
    'liveSearchLimitReached'
  )
  return {
    ...getLoadState(translate, catalogQuery),
    videos,
    canRetry: !hasErrorCode(
      error,
      'invalidVideoLink',
      'videoNotFound',
      'videoNotEmbeddable',
      'videoIsLive',
      'videoAgeRestricted',
      'youtubeQuotaExceeded'
    ),
    isRefreshing: isPlaceholderData,
    approximateNote:
      isApproximate && videos.length > 0 ? translate('room.search.approximate') : null,
    hasMore,
    isLoadingMore: catalogQuery.isFetchingNextPage,
    loadMoreError: isFetchNextPageError ? translateError(translate, error) : null,
    loadMore: () => {
      if (hasMore) void catalogQuery.fetchNextPage({ cancelRefetch: false })
    },
    canSearchLive:
      hasCurrentResults && query !== '' && !containsLink(query) && !liveVideos && !isQuotaSpent,
    isSearchingLive: liveQuery.isFetching,
    liveSearchMessage: getLiveSearchMessage(),
    searchLive: () => void liveQuery.refetch({ cancelRefetch: false })
  }
}
