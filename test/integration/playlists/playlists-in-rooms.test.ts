import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import { expectRefusal } from '../auth/expect-refusal'
import {
  addPlaylistToRoom,
  createPlaylistUser,
  listVideoIds,
  PlaylistDriver,
  startPlaylistServer,
  VIDEOS
} from './playlist-driver'

let server, host, owner
beforeAll(async () => {
  server = await startPlaylistServer()
})
beforeEach(async () => {
  host = await server.createRoom({ hostName: 'Chi' })
  owner = new PlaylistDriver(server, host)
})
afterAll(() => server.close())

async function listEntries() {
  return (await host.fetchSnapshot()).entries.toSorted(
    (first, second) => first.position - second.position
  )
}

describe('adding a playlist to a room', () => {
  test('its songs are appended in order, with the user as singer', async () => {
    await host.addSong('video-99')
    const playlist = await owner.seedPlaylist(8)
    const { skippedCount } = await addPlaylistToRoom(host, playlist)
    expect(skippedCount).toBe(0)
    expect((await listEntries()).slice(1)).toMatchObject(
      playlist.songs.map(({ videoId }) => ({ videoId, addedBy: host.user.id, singerName: 'Chi' }))
    )
  })

  test('songs past the per-person limit are counted as skipped', async () => {
    await host.runCommand('room:configure', { perPersonLimit: 3 })
    await host.addSong('video-99')
    const { skippedCount } = await addPlaylistToRoom(host, await owner.seedPlaylist(8))
    expect(skippedCount).toBe(6)
    expect(listVideoIds(await listEntries())).toEqual(['video-99', 'video-0', 'video-1'])
  })

  test("a guest can add another user's public playlist", async () => {
    const guest = await server.joinAsGuest(host.roomCode, 'An')
    await addPlaylistToRoom(guest, await owner.seedPublicPlaylist(2))
    expect(await listEntries()).toMatchObject(Array(2).fill({ singerName: 'An' }))
  })

  test("another user's private playlist is not found", async () => {
    const guest = await server.joinAsGuest(host.roomCode)
    await expectRefusal(addPlaylistToRoom(guest, await owner.seedPlaylist(2)), 'playlistNotFound')
  })
})

describe('a video that vanished from the catalogue', () => {
  const vanishedVideo = { videoId: 'video-1', title: '', durationSec: 0, thumbUrl: '' }
  let playlist

  async function updateVideoCopies(video) {
    for (const store of server.app.videoCopyStores) await store.updateVideoCopies([video])
  }

  beforeEach(async () => {
    playlist = await owner.seedPlaylist(3)
    await updateVideoCopies(vanishedVideo)
  })

  test('keeps its position without its metadata', async () => {
    expect((await owner.fetchPlaylist(playlist)).songs).toMatchObject([
      VIDEOS[0],
      vanishedVideo,
      VIDEOS[2]
    ])
  })

  test('is skipped when the playlist is added to a room', async () => {
    expect((await addPlaylistToRoom(host, playlist)).skippedCount).toBe(1)
    expect(listVideoIds(await listEntries())).toEqual(['video-0', 'video-2'])
  })

  test('is restored when it returns', async () => {
    await updateVideoCopies(VIDEOS[1])
    expect(await owner.fetchPlaylist(playlist)).toEqual(playlist)
  })
})

describe('saving a recap as a playlist', () => {
  function saveRecap(user = owner) {
    return user.fetchJson('POST', '', { name: 'Friday', roomId: host.roomId })
  }

  async function playSongs(tv, songCount) {
    for (let songIndex = 0; songIndex < songCount; songIndex++) {
      await server.advanceClock(PHASE_DURATIONS_MS.upNext)
      await tv.reportPlayback('ended')
    }
  }

  test('it holds only the played songs, in played order', async () => {
    const { entryIds } = await addPlaylistToRoom(host, await owner.seedPlaylist(5))
    await host.runCommand('entry:reorder', { entryId: entryIds[3], beforeEntryId: entryIds[1] })
    const tv = await server.pairDisplay(host)
    await host.controlPlayback('skip')
    await playSongs(tv, 3)
    await host.runCommand('room:end')

    const { playlist, truncatedCount } = await saveRecap()
    expect(listVideoIds(playlist.songs)).toEqual(['video-3', 'video-1', 'video-2'])
    expect(truncatedCount).toBe(0)
  })

  test('a song that was sung twice is saved twice', async () => {
    await host.addSong('video-0')
    await host.addSong('video-0')
    await playSongs(await server.pairDisplay(host), 2)
    await host.runCommand('room:end')
    expect(listVideoIds((await saveRecap()).playlist.songs)).toEqual(['video-0', 'video-0'])
  })

  test('a free user gets the first 20 of 22 songs and the truncated count', async () => {
    const premiumUser = await createPlaylistUser(server, 'lifetime')
    await addPlaylistToRoom(host, await premiumUser.seedPublicPlaylist(22))
    await playSongs(await server.pairDisplay(host), 22)
    await host.runCommand('room:end')

    const { playlist, truncatedCount } = await saveRecap()
    expect(listVideoIds(playlist.songs)).toEqual(listVideoIds(VIDEOS.slice(0, 20)))
    expect(truncatedCount).toBe(2)
  })

  test('it is refused at the playlist limit', async () => {
    await Promise.all(Array.from({ length: 5 }, () => owner.createPlaylist()))
    await host.runCommand('room:end')
    await expectRefusal(saveRecap(), 'playlistLimitReached', { limit: 5 })
  })

  test('it is refused while the room is open', async () => {
    await expectRefusal(saveRecap(), 'roomNotEnded')
  })

  test('it is refused for a user who was not in the room', async () => {
    await host.runCommand('room:end')
    await expectRefusal(saveRecap(await createPlaylistUser(server)), 'notMember')
  })
})
