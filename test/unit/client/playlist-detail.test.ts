// @vitest-environment jsdom
import { act } from '@testing-library/react'
import { expect, test } from 'vitest'
import { usePlaylistDetail } from '../../../src/client/playlists/usePlaylistDetail'
import { createRefusal } from '../../../src/shared/protocol/errors'
import { FREE_USER, renderClientHook } from './render-client-hook'

function createResponse(songIds: string[]) {
  const songs = songIds.map(id => ({ id, videoId: id, title: id, durationSec: 200, thumbUrl: '' }))
  return { playlist: { id: 'playlist-1', ownerId: FREE_USER.id, songCount: songs.length, songs } }
}

/** Loads the songs a, b and c. Each edit stays in `edits` until the test settles it. */
async function renderPlaylist() {
  const edits = []
  const { result, client } = await renderClientHook(
    () => usePlaylistDetail('playlist-1'),
    async (route, input) =>
      route.method === 'get'
        ? createResponse(['a', 'b', 'c'])
        : new Promise((resolve, reject) => edits.push({ input, resolve, reject }))
  )
  const listSongIds = () => result.current.songRows.map(row => row.id)
  await expect.poll(listSongIds).toEqual(['a', 'b', 'c'])
  return { result, client, edits, listSongIds }
}

test('consecutive edits show at once and are sent one at a time', async () => {
  const { result, edits, listSongIds } = await renderPlaylist()

  act(() => result.current.moveSong(0, 1))
  act(() => result.current.runSongAction('c', 'remove'))

  await expect.poll(listSongIds).toEqual(['b', 'a'])
  expect(edits).toMatchObject([{ input: { songId: 'a', beforeSongId: 'c' } }])
  edits[0].resolve(createResponse(['b', 'a', 'c']))
  await expect.poll(() => edits[1]?.input.songId).toBe('c')
  expect(listSongIds()).toEqual(['b', 'a'])
})

test('a failed edit is reverted and reported', async () => {
  const { result, client, edits, listSongIds } = await renderPlaylist()
  const refusal = createRefusal('offline')
  act(() => result.current.moveSong(0, 2))
  await expect.poll(listSongIds).toEqual(['b', 'c', 'a'])

  edits[0].reject(refusal)

  await expect.poll(listSongIds).toEqual(['a', 'b', 'c'])
  expect(client.showError).toHaveBeenCalledExactlyOnceWith(refusal)
})
