import { compact } from 'es-toolkit'
import type { TFunction } from 'i18next'
import type { User } from '../../shared/protocol/accounts'
import type { PlaylistSummary } from '../../shared/protocol/playlists'

export interface PlaylistRow extends Pick<
  PlaylistSummary,
  'id' | 'name' | 'songCount' | 'isFollowed'
> {
  isOwn: boolean
  /** Such as "8 songs · Private" or "8 songs · By An · 3 followers". */
  detail: string
}

export function createPlaylistRow(
  translate: TFunction,
  user: User | null,
  playlist: PlaylistSummary
): PlaylistRow {
  const { id, name, songCount, isFollowed, isPublic, followerCount } = playlist
  const isOwn = playlist.ownerId === user?.id
  const detail = compact([
    translate('playlists.songCount', { count: songCount }),
    isOwn
      ? translate(isPublic ? 'playlists.public' : 'playlists.private')
      : translate('playlists.owner', { name: playlist.ownerName }),
    isPublic && followerCount > 0 && translate('playlists.followerCount', { count: followerCount })
  ]).join(' · ')
  return { id, name, songCount, isFollowed, isOwn, detail }
}
