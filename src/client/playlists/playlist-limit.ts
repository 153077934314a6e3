import { PLAYLIST_LIMITS } from '../../shared/limits'
import { hasPremium } from '../../shared/protocol/accounts'
import type { Client } from '../create-client'

/** Says why no playlist was created, and leads a free user to Upgrade. */
export function reportPlaylistLimit(
  { sessions, platform, languages }: Client,
  onUpgrade: () => void
): void {
  const translate = languages.i18n.t
  const user = sessions.getSession()?.user
  if (user && hasPremium(user)) {
    const limit = PLAYLIST_LIMITS.premium.playlistCount
    return platform.showToast(translate('playlists.limit.premium', { limit }), 'error')
  }
  const limit = PLAYLIST_LIMITS.free.playlistCount
  platform.showToast(translate('errors.playlistLimitReached', { limit }), 'info')
  onUpgrade()
}
