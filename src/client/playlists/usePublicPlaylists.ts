import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import { uniqBy } from 'es-toolkit'
import { useState } from 'react'
import { RefusalError } from '../../shared/protocol/errors'
import { playlistQuerySchema, playlistRoutes } from '../../shared/protocol/playlists'
import { validateInput } from '../../shared/protocol/validation'
import { getCachedLoadState, type CachedLoadState } from '../api/cached-load-state'
import type { TextField } from '../forms/useTextField'
import { useDebouncedValue } from '../hooks/useDebouncedValue'
import { translateError } from '../i18n/translate-error'
import { useTranslate } from '../i18n/useTranslate'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import { createPlaylistRow, type PlaylistRow } from './playlist-rows'

const SEARCH_DEBOUNCE_MS = 250

export interface PublicPlaylists extends CachedLoadState {
  /** When false, nothing loads and the view leads to sign-in. */
  hasSession: boolean
  query: TextField
  rows: PlaylistRow[]
  /** Set when the search has finished without results. */
  emptyMessage: string | null
  isLoadingMore: boolean
  /** Why the next page failed; `loadMore` retries. */
  loadMoreError: string | null
  loadMore: () => void
}

/** Without a valid query it lists every public playlist, most followed first. */
export function usePublicPlaylists(): PublicPlaylists {
  const { sessions } = useClient()
  const translate = useTranslate()
  const user = useUser()
  const [searchText, setSearchText] = useState('')
  const validation = validateInput(
    playlistQuerySchema,
    useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS)
  )
  const input = { q: validation.ok ? validation.data : '' }
  const route = playlistRoutes.searchPublicPlaylists

  const pageQuery = useInfiniteQuery({
    queryKey: [route.path, input, user?.id],
    queryFn: ({ pageParam }) =>
      sessions.sendRequest(route, { ...input, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: user !== null
  })

  const { data, hasNextPage, isPlaceholderData, isFetchNextPageError } = pageQuery
  const playlists = uniqBy(data?.pages.flatMap(page => page.playlists) ?? [], ({ id }) => id)
  const loadState = getCachedLoadState(translate, pageQuery)
  const isEmpty = loadState.status === 'ready' && !isPlaceholderData && playlists.length === 0
  return {
    ...loadState,
    refreshError: isFetchNextPageError ? null : loadState.refreshError,
    hasSession: user !== null,
    query: {
      label: translate('playlists.browse.queryLabel'),
      value: searchText,
      error: validation.ok ? null : translateError(translate, new RefusalError(validation.error)),
      setValue: setSearchText
    },
    rows: playlists.map(playlist => createPlaylistRow(translate, user, playlist)),
    emptyMessage: isEmpty
      ? translate(input.q ? 'playlists.browse.noResults' : 'playlists.browse.empty')
      : null,
    isLoadingMore: pageQuery.isFetchingNextPage,
    loadMoreError: isFetchNextPageError ? loadState.refreshError : null,
    loadMore: () => {
      if (hasNextPage && !isPlaceholderData) void pageQuery.fetchNextPage({ cancelRefetch: false })
    }
  }
}
