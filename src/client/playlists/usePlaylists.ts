import { PLAYLIST_LIMITS } from '../../shared/limits'
import { playlistRoutes } from '../../shared/protocol/playlists'
import type { Notice } from '../action'
import { confirmDestructiveAction } from '../confirm-action'
import type { Client } from '../create-client'
import { useTranslate } from '../i18n/useTranslate'
import { useIsPremium } from '../premium/useIsPremium'
import { useClient } from '../useClient'
import { reportPlaylistLimit } from './playlist-limit'
import {
  createPlaylistFilter,
  SAVED_RECAP_QUERY_KEY,
  sendPlaylistChange
} from './playlist-requests'
import type { PlaylistRow } from './playlist-rows'
import { usePlaylistRows, type PlaylistRows } from './usePlaylistRows'

interface PlaylistsOptions {
  /** Opens the form of `useNewPlaylistForm`. */
  onOpenNewForm: () => void
  onUpgrade: () => void
}

export interface Playlists extends PlaylistRows {
  /** Such as "3 of 5 playlists · up to 20 songs each". */
  usageLabel: string
  limitNotice: Notice | null
  startNewPlaylist: () => void
  /** Asks for confirmation first. */
  deletePlaylist: (row: PlaylistRow) => void
}

async function deletePlaylist(client: Client, { id, name }: PlaylistRow): Promise<void> {
  const translate = client.languages.i18n.t
  const isConfirmed = await confirmDestructiveAction(client, {
    title: translate('playlists.deletion.title', { name }),
    message: translate('playlists.deletion.message'),
    confirmLabel: translate('playlists.deletion.confirm')
  })
  if (!isConfirmed) return
  await sendPlaylistChange(client, playlistRoutes.deletePlaylist, { playlistId: id })
  client.queryClient.removeQueries(createPlaylistFilter(id))
  client.queryClient.removeQueries({ queryKey: [SAVED_RECAP_QUERY_KEY] })
  client.platform.showToast(translate('playlists.deletion.done'), 'success')
}

export function usePlaylists({ onOpenNewForm, onUpgrade }: PlaylistsOptions): Playlists {
  const client = useClient()
  const translate = useTranslate()
  const isPremium = useIsPremium()
  const playlistRows = usePlaylistRows()
  const { ownRows, limits, isAtPlaylistLimit } = playlistRows

  function createLimitNotice(): Notice {
    const limit = limits.playlistCount
    if (isPremium) return { message: translate('playlists.limit.premium', { limit }), actions: [] }
    const premiumLimit = PLAYLIST_LIMITS.premium.playlistCount
    return {
      message:
        ownRows.length > limit
          ? translate('playlists.limit.lapsed', { limit })
          : translate('playlists.limit.free', { limit, premiumLimit }),
      actions: [{ label: translate('common.upgrade'), onSelect: onUpgrade }]
    }
  }

  return {
    ...playlistRows,
    usageLabel: translate('playlists.usage', { usedCount: ownRows.length, ...limits }),
    limitNotice: isAtPlaylistLimit ? createLimitNotice() : null,
    startNewPlaylist: () =>
      isAtPlaylistLimit ? reportPlaylistLimit(client, onUpgrade) : onOpenNewForm(),
    deletePlaylist: row => void deletePlaylist(client, row).catch(client.showError)
  }
}
