import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { expectRefusal } from '../auth/expect-refusal'
import {
  createPlaylistUser,
  listVideoIds,
  PlaylistDriver,
  startPlaylistServer
} from './playlist-driver'

let server, owner
beforeAll(async () => {
  server = await startPlaylistServer()
})
beforeEach(async () => {
  owner = await createPlaylistUser(server)
})
afterAll(() => server.close())

describe('playlists', () => {
  test('a new playlist is private and empty', async () => {
    expect(await owner.fetchJson('POST', '', { name: '  Nha\u0323c  trẻ ' })).toMatchObject({
      playlist: {
        name: 'Nhạc trẻ',
        ownerName: 'Chi',
        isPublic: false,
        followerCount: 0,
        songs: []
      },
      truncatedCount: 0
    })
  })

  test.each(['🎤'.repeat(40), '\ufdfa'.repeat(40), "<i>'; -- :userId $1"])(
    'the name %j is stored as typed',
    async name => {
      expect((await owner.createPlaylist(name)).name).toBe(name)
    }
  )

  test.each([' ', 'a'.repeat(41)])('the name %j is refused', async name => {
    await expectRefusal(owner.createPlaylist(name), 'invalidPlaylistName', { min: 1, max: 40 })
  })

  test('a guest cannot create one', async () => {
    const guest = new PlaylistDriver(server, await server.createGuestSession())
    await expectRefusal(guest.createPlaylist(), 'signInRequired')
  })

  test('the list has song counts and starts with the latest change', async () => {
    const olderPlaylist = await owner.seedPlaylist(2, 'Older')
    await owner.createPlaylist('Newer')
    server.app.clock.advanceTime(1000)
    await owner.addSong(olderPlaylist, 'video-9')
    expect((await owner.listPlaylists()).playlists).toMatchObject([
      { name: 'Older', songCount: 3 },
      { name: 'Newer', songCount: 0 }
    ])
  })

  test.each([{ name: 'Duets' }, { isPublic: true }, {}])(
    'the update %j changes no other field',
    async fields => {
      const playlist = await owner.seedPlaylist(1)
      expect(await owner.updatePlaylist(playlist, fields)).toEqual({
        ...playlist,
        ...fields,
        updatedAt: expect.any(Number)
      })
    }
  )

  test('a deleted playlist is not found', async () => {
    const playlist = await owner.seedPlaylist(2)
    await owner.fetchJson('DELETE', `/${playlist.id}`)
    await expectRefusal(owner.fetchPlaylist(playlist), 'playlistNotFound')
  })
})

describe('songs', () => {
  test("a song is appended with the catalogue's metadata", async () => {
    const { id } = await owner.seedPlaylist(1)
    const { playlist } = await owner.fetchJson('POST', `/${id}/songs`, {
      videoId: 'video-7',
      title: 'From the client'
    })
    expect(playlist.songs).toMatchObject([
      { videoId: 'video-0' },
      { videoId: 'video-7', title: 'Song 7', durationSec: 200 }
    ])
  })

  test('a double tap saves a song once', async () => {
    const playlist = await owner.createPlaylist()
    const responses = await Promise.all([
      owner.addSong(playlist, 'video-1'),
      owner.addSong(playlist, 'video-1')
    ])
    expect(responses.map(response => response.isDuplicate).sort()).toEqual([false, true])
    expect((await owner.fetchPlaylist(playlist)).songCount).toBe(1)
  })

  test('an unknown video is refused', async () => {
    await expectRefusal(owner.addSong(await owner.createPlaylist(), 'unknown'), 'videoNotFound')
  })

  test.each([
    [2, 0, ['video-2', 'video-0', 'video-1']],
    [0, 2, ['video-1', 'video-0', 'video-2']],
    [0, null, ['video-1', 'video-2', 'video-0']],
    [1, 1, ['video-0', 'video-1', 'video-2']]
  ])('moving index %i before index %s gives %j', async (songIndex, beforeIndex, expectedIds) => {
    const { id, songs } = await owner.seedPlaylist(3)
    const beforeSongId = beforeIndex === null ? null : songs[beforeIndex].id
    const { playlist } = await owner.fetchJson('PATCH', `/${id}/songs/${songs[songIndex].id}`, {
      beforeSongId
    })
    expect(listVideoIds(playlist.songs)).toEqual(expectedIds)
  })

  test('a move before a song that another device removed is refused', async () => {
    const { id, songs } = await owner.seedPlaylist(2)
    await owner.fetchJson('DELETE', `/${id}/songs/${songs[0].id}`)
    const request = owner.fetchJson('PATCH', `/${id}/songs/${songs[1].id}`, {
      beforeSongId: songs[0].id
    })
    await expectRefusal(request, 'playlistSongNotFound')
  })

  test('a repeated removal removes one song', async () => {
    const { id, songs } = await owner.seedPlaylist(3)
    await owner.fetchJson('DELETE', `/${id}/songs/${songs[1].id}`)
    const { playlist } = await owner.fetchJson('DELETE', `/${id}/songs/${songs[1].id}`)
    expect(listVideoIds(playlist.songs)).toEqual(['video-0', 'video-2'])
  })
})

describe('another user', () => {
  test.each([
    ['PATCH', '', { name: 'Renamed' }],
    ['DELETE', '', {}],
    ['POST', '/songs', { videoId: 'video-9' }],
    ['PATCH', '/songs/:songId', { beforeSongId: null }],
    ['DELETE', '/songs/:songId', {}]
  ])('cannot %s /:id%s of a public playlist', async (method, pathPattern, body) => {
    const playlist = await owner.seedPublicPlaylist(2)
    const otherUser = await createPlaylistUser(server)
    const path = `/${playlist.id}${pathPattern.replace(':songId', playlist.songs[0].id)}`
    await expectRefusal(otherUser.fetchJson(method, path, body), 'playlistNotFound')
    expect(await owner.fetchPlaylist(playlist)).toEqual(playlist)
  })

  test("cannot remove the owner's song through a playlist of their own", async () => {
    const playlist = await owner.seedPublicPlaylist(1)
    const otherUser = await createPlaylistUser(server)
    const { id } = await otherUser.createPlaylist()
    await otherUser.fetchJson('DELETE', `/${id}/songs/${playlist.songs[0].id}`)
    expect(await owner.fetchPlaylist(playlist)).toEqual(playlist)
  })
})
