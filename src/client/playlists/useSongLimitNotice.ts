import { PLAYLIST_LIMITS } from '../../shared/limits'
import type { Notice } from '../action'
import { useTranslate } from '../i18n/useTranslate'
import { useIsPremium } from '../premium/useIsPremium'
import type { PlaylistRow } from './playlist-rows'

/** Returns null unless `playlist` is the user's own and can take no more songs. */
export function useSongLimitNotice(
  playlist: PlaylistRow | null,
  onUpgrade: () => void
): Notice | null {
  const translate = useTranslate()
  const isPremium = useIsPremium()
  const limit = PLAYLIST_LIMITS[isPremium ? 'premium' : 'free'].songCount
  if (!playlist?.isOwn || playlist.songCount < limit) return null
  if (isPremium) return { message: translate('playlists.full.premium', { limit }), actions: [] }
  const premiumLimit = PLAYLIST_LIMITS.premium.songCount
  return {
    message: translate('playlists.full.free', { limit, premiumLimit }),
    actions: [{ label: translate('common.upgrade'), onSelect: onUpgrade }]
  }
}
