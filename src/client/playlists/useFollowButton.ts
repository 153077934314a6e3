import { playlistRoutes } from '../../shared/protocol/playlists'
import type { ButtonAction } from '../action'
import { useAsyncTask } from '../forms/useAsyncTask'
import { useTranslate } from '../i18n/useTranslate'
import { useUser } from '../session/useUser'
import { useClient } from '../useClient'
import { createPlaylistFilter, sendPlaylistChange } from './playlist-requests'
import type { PlaylistRow } from './playlist-rows'

export interface FollowButton extends ButtonAction {
  /** `label` with the playlist's name, for screen readers. */
  accessibilityLabel: string
  isPending: boolean
}

/** `onSignIn` is called when a guest presses the button. */
export function useFollowButton(
  { id, name, isFollowed }: PlaylistRow,
  onSignIn: () => void
): FollowButton {
  const client = useClient()
  const translate = useTranslate()
  const isSignedIn = useUser()?.isAnonymous === false

  const followTask = useAsyncTask(async () => {
    const route = isFollowed ? playlistRoutes.unfollowPlaylist : playlistRoutes.followPlaylist
    await sendPlaylistChange(client, route, { playlistId: id }).catch(client.showError)
    await client.queryClient.invalidateQueries(createPlaylistFilter(id))
  })

  const label = translate(isFollowed ? 'playlists.unfollow' : 'playlists.follow')
  return {
    label,
    accessibilityLabel: `${label} ${name}`,
    isPending: followTask.isPending,
    onSelect: () => (isSignedIn ? void followTask.runTask() : onSignIn())
  }
}
