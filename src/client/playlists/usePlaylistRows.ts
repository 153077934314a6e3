import {
  getPlaylistLimits,
  playlistRoutes,
  type PlaylistLimits,
  type PlaylistSummary
} from '../../shared/protocol/playlists'
import { getCachedLoadState, type CachedLoadState } from '../api/cached-load-state'
import { useApiQuery } from '../api/useApiQuery'
import { useTranslate } from '../i18n/useTranslate'
import { useUser } from '../session/useUser'
import { createPlaylistRow, type PlaylistRow } from './playlist-rows'

export interface PlaylistRows extends CachedLoadState {
  /** When false, nothing loads and the view leads to sign-in. */
  isSignedIn: boolean
  ownRows: PlaylistRow[]
  followedRows: PlaylistRow[]
  limits: PlaylistLimits
  isAtPlaylistLimit: boolean
}

export function usePlaylistRows(): PlaylistRows {
  const translate = useTranslate()
  const user = useUser()
  const isSignedIn = user?.isAnonymous === false
  const query = useApiQuery(playlistRoutes.listPlaylists, {}, { enabled: isSignedIn })
  const { playlists = [], followedPlaylists = [] } = query.data ?? {}
  const limits = getPlaylistLimits(user ?? { premium: 'none' })
  const createRow = (playlist: PlaylistSummary): PlaylistRow =>
    createPlaylistRow(translate, user, playlist)

  return {
    ...getCachedLoadState(translate, query),
    isSignedIn,
    ownRows: playlists.map(createRow),
    followedRows: followedPlaylists.map(createRow),
    limits,
    isAtPlaylistLimit: playlists.length >= limits.playlistCount
  }
}
