import type * as z from 'zod/mini'
import { playlistRoutes } from '../../shared/protocol/playlists'
import type { Route } from '../../shared/protocol/route'
import type { Client } from '../create-client'

const { listPlaylists, searchPublicPlaylists } = playlistRoutes

export async function refreshPlaylistLists({ queryClient }: Client): Promise<void> {
  await Promise.all(
    [listPlaylists, searchPublicPlaylists].map(({ path }) =>
      queryClient.invalidateQueries({ queryKey: [path] })
    )
  )
}

/** Resolves once the mounted playlist lists show the change. */
export async function sendPlaylistChange<Definition extends Route>(
  client: Client,
  route: Definition,
  input: z.input<Definition['input']>
): Promise<z.output<Definition['output']>> {
  try {
    const output = await client.sessions.sendRequest(route, input)
    await refreshPlaylistLists(client)
    return output
  } catch (error) {
    // A refusal can mean that another device has changed the playlists.
    void refreshPlaylistLists(client)
    throw error
  }
}

/** Matches the cached `getPlaylist` response of `playlistId`. */
export function createPlaylistFilter(playlistId: string): { queryKey: unknown[] } {
  return { queryKey: [playlistRoutes.getPlaylist.path, { playlistId }] }
}

/** The prefix of the query keys that hold the playlist saved from each recap. */
export const SAVED_RECAP_QUERY_KEY = 'savedRecap'
