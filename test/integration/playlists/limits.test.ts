import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { DAY_MS } from '../../../src/shared/limits'
import { expectRefusal } from '../auth/expect-refusal'
import { createPlaylistUser, startPlaylistServer, VIDEOS } from './playlist-driver'

let server
beforeAll(async () => {
  server = await startPlaylistServer()
})
afterAll(() => server.close())

async function listRefusalMessages(requests) {
  return (await Promise.allSettled(requests)).flatMap(result => result.reason?.message ?? [])
}

describe.each([
  ['none', 5, 20],
  ['lifetime', 50, 150]
])('the tier %s', (premium, playlistLimit, songLimit) => {
  test(`simultaneous requests create at most ${playlistLimit} playlists`, async () => {
    const owner = await createPlaylistUser(server, premium)
    const requests = Array.from({ length: playlistLimit + 3 }, () => owner.createPlaylist())
    expect(await listRefusalMessages(requests)).toEqual(
      Array(3).fill(`Playlist limit reached (${playlistLimit})`)
    )
    expect((await owner.listPlaylists()).playlists).toHaveLength(playlistLimit)
  })

  test(`simultaneous requests fill a playlist to at most ${songLimit} songs`, async () => {
    const owner = await createPlaylistUser(server, premium)
    const playlist = await owner.seedPlaylist(songLimit - 2)
    const requests = VIDEOS.slice(-8).map(video => owner.addSong(playlist, video.videoId))
    expect(await listRefusalMessages(requests)).toEqual(
      Array(6).fill(`Playlist full (${songLimit})`)
    )
    expect((await owner.fetchPlaylist(playlist)).songs).toHaveLength(songLimit)
  })
})

describe('after a lapse with 6 playlists of 21 songs', () => {
  let owner, playlists
  beforeEach(async () => {
    owner = await createPlaylistUser(server, 'yearly')
    playlists = await Promise.all(Array.from({ length: 6 }, () => owner.seedPlaylist(21)))
    server.app.clock.advanceTime(365 * DAY_MS)
  })

  test('every playlist and song stays readable', async () => {
    expect(await Promise.all(playlists.map(playlist => owner.fetchPlaylist(playlist)))).toEqual(
      playlists
    )
  })

  test('no playlist can be created until fewer than 5 remain', async () => {
    await owner.fetchJson('DELETE', `/${playlists[0].id}`)
    await expectRefusal(owner.createPlaylist(), 'playlistLimitReached', { limit: 5 })
    await owner.fetchJson('DELETE', `/${playlists[1].id}`)
    expect((await owner.createPlaylist('Fifth')).name).toBe('Fifth')
  })

  test('no song can be added until fewer than 20 remain', async () => {
    const [{ id, songs }] = playlists
    await owner.fetchJson('DELETE', `/${id}/songs/${songs[0].id}`)
    await expectRefusal(owner.addSong({ id }, 'video-99'), 'playlistFull', { limit: 20 })
    await owner.fetchJson('DELETE', `/${id}/songs/${songs[1].id}`)
    expect((await owner.addSong({ id }, 'video-99')).playlist.songCount).toBe(20)
  })
})
