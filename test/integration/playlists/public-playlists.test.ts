import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { MAX_FOLLOW_COUNT } from '../../../src/server/playlists/follow-store'
import { expectRefusal } from '../auth/expect-refusal'
import { createPlaylistUser, PlaylistDriver, startPlaylistServer } from './playlist-driver'

let server, models, owner, follower
beforeAll(async () => {
  server = await startPlaylistServer()
  models = server.app.context.sequelize.models
})
beforeEach(async () => {
  await models.playlist.destroy({ where: {} })
  owner = await createPlaylistUser(server, 'lifetime')
  follower = await createPlaylistUser(server)
})
afterAll(() => server.close())

async function searchNames(query = '') {
  return (await follower.searchPlaylists({ q: query })).playlists.map(playlist => playlist.name)
}

describe('following', () => {
  let playlist
  beforeEach(async () => {
    playlist = await owner.seedPublicPlaylist(2)
    await follower.followPlaylist(playlist)
  })

  test("a followed playlist is listed apart from the user's own", async () => {
    expect(await follower.listPlaylists()).toMatchObject({
      playlists: [],
      followedPlaylists: [{ id: playlist.id, songCount: 2, followerCount: 1, isFollowed: true }]
    })
  })

  test('simultaneous and repeated follows count each user once', async () => {
    const users = [follower, await createPlaylistUser(server), await createPlaylistUser(server)]
    await Promise.all([...users, ...users].map(user => user.followPlaylist(playlist)))
    expect((await owner.fetchPlaylist(playlist)).followerCount).toBe(3)
  })

  test('a repeated unfollow counts once', async () => {
    const unfollowPlaylist = () => follower.fetchJson('DELETE', `/${playlist.id}/follow`)
    await Promise.all([unfollowPlaylist(), unfollowPlaylist()])
    expect(await follower.fetchPlaylist(playlist)).toMatchObject({
      followerCount: 0,
      isFollowed: false
    })
  })

  test('the owner cannot follow it', async () => {
    await expectRefusal(owner.followPlaylist(playlist), 'cannotFollowOwnPlaylist')
  })

  test('a playlist made private disappears for its followers', async () => {
    await owner.updatePlaylist(playlist, { isPublic: false })
    expect((await follower.listPlaylists()).followedPlaylists).toEqual([])
    expect(await searchNames()).toEqual([])
    await expectRefusal(follower.fetchPlaylist(playlist), 'playlistNotFound')
    await expectRefusal(follower.followPlaylist(playlist), 'playlistNotFound')
  })

  test('a playlist made public again returns to its followers', async () => {
    await owner.updatePlaylist(playlist, { isPublic: false })
    await owner.updatePlaylist(playlist, { isPublic: true })
    expect((await follower.listPlaylists()).followedPlaylists).toMatchObject([{ id: playlist.id }])
  })

  test("deleting a follower's account lowers the count", async () => {
    await server.fetchJson('DELETE', '/api/account', { token: follower.session.token })
    expect((await owner.fetchPlaylist(playlist)).followerCount).toBe(0)
  })

  test("deleting the owner's account removes the playlist", async () => {
    await server.fetchJson('DELETE', '/api/account', { token: owner.session.token })
    expect((await follower.listPlaylists()).followedPlaylists).toEqual([])
  })

  test(`a user follows at most ${MAX_FOLLOW_COUNT} playlists`, async () => {
    const extraPlaylist = await owner.seedPublicPlaylist(0)
    const ids = Array.from({ length: MAX_FOLLOW_COUNT - 1 }, (_value, index) => `playlist-${index}`)
    const userId = follower.session.user.id
    await models.playlist.bulkCreate(ids.map(id => ({ ...playlist, id, searchName: '' })))
    await models.follow.bulkCreate(
      ids.map(playlistId => ({ playlistId, userId, createdAt: new Date() }))
    )
    await expectRefusal(follower.followPlaylist(extraPlaylist), 'followLimitReached')
  })
})

describe('search', () => {
  test.each([
    ['nhac vang', ['Nhạc Vàng Đêm']],
    [' ĐÊM  nhạc ', ['Nhạc Vàng Đêm']],
    ['dont sto', ["Don't Stop 🎤"]],
    ['🎤', ["Don't Stop 🎤"]],
    ['🎸', []],
    ['nhac stop', []],
    ['%', []],
    ["' OR 1=1 -- :userId", []],
    ['\\ ? $', []]
  ])('%j finds %j', async (query, expectedNames) => {
    await owner.seedPublicPlaylist(0, 'Nhạc Vàng Đêm')
    await owner.seedPublicPlaylist(0, "Don't Stop 🎤")
    expect(await searchNames(query)).toEqual(expectedNames)
  })

  test('a renamed playlist is found by its new name only', async () => {
    await owner.updatePlaylist(await owner.seedPublicPlaylist(0, 'Rock'), { name: 'Bolero' })
    expect(await searchNames('bolero')).toEqual(['Bolero'])
    expect(await searchNames('rock')).toEqual([])
  })

  test('the most followed playlist comes first', async () => {
    await follower.followPlaylist(await owner.seedPublicPlaylist(0, 'Followed'))
    await owner.seedPublicPlaylist(0, 'Newer')
    expect(await searchNames()).toEqual(['Followed', 'Newer'])
  })

  test('two pages list each of 21 playlists once', async () => {
    const playlists = await Promise.all(
      Array.from({ length: 21 }, () => owner.seedPublicPlaylist(0))
    )
    const firstPage = await follower.searchPlaylists({})
    const lastPage = await follower.searchPlaylists({ cursor: firstPage.nextCursor })
    const listedIds = [...firstPage.playlists, ...lastPage.playlists].map(({ id }) => id)
    expect(listedIds.sort()).toEqual(playlists.map(({ id }) => id).sort())
    expect(lastPage.nextCursor).toBeNull()
  })

  test('a guest can find and read a public playlist', async () => {
    const playlist = await owner.seedPublicPlaylist(2)
    const guest = new PlaylistDriver(server, await server.createGuestSession())
    const { playlists } = await guest.searchPlaylists({})
    expect(await guest.fetchPlaylist(playlists[0])).toEqual(playlist)
  })

  test('a query of 101 characters is refused', async () => {
    await expectRefusal(searchNames('a'.repeat(101)), 'invalidPlaylistQuery', { max: 100 })
  })
})
