import { randomUUID } from 'node:crypto'
import { createPlaylistStore } from '../../../src/server/playlists/playlist-store'
import type { UserDriver } from '../../support/socket-driver'
import { startTestServer, type TestServer } from '../../support/test-server'

export const VIDEOS = Array.from({ length: 160 }, (_value, index) => ({
  videoId: `video-${index}`,
  title: `Song ${index}`,
  durationSec: 200,
  thumbUrl: ''
}))

export async function startPlaylistServer() {
  const server = await startTestServer()
  server.app.fakeVideoSearch.addVideos(VIDEOS)
  return server
}

/** Calls the playlist routes as the user of `session`. */
export class PlaylistDriver {
  constructor(
    private readonly server: TestServer,
    readonly session
  ) {}

  /** `path` is relative to `/api/playlists`. */
  fetchJson(method: string, path = '', body?: object) {
    return this.server.fetchJson(method, `/api/playlists${path}`, {
      token: this.session.token,
      body
    })
  }

  async createPlaylist(name = 'Favourites') {
    return (await this.fetchJson('POST', '', { name })).playlist
  }

  /** Stores a playlist of the first `songCount` of `VIDEOS`, without one request a song. */
  async seedPlaylist(songCount: number, name = 'Favourites') {
    const { editor } = createPlaylistStore(this.server.app.context)
    const id = await editor.createPlaylist(this.session.user, name, VIDEOS.slice(0, songCount))
    return this.fetchPlaylist({ id })
  }

  async seedPublicPlaylist(songCount: number, name?: string) {
    return this.updatePlaylist(await this.seedPlaylist(songCount, name), { isPublic: true })
  }

  async fetchPlaylist({ id }) {
    return (await this.fetchJson('GET', `/${id}`)).playlist
  }

  listPlaylists() {
    return this.fetchJson('GET')
  }

  async updatePlaylist({ id }, fields) {
    return (await this.fetchJson('PATCH', `/${id}`, fields)).playlist
  }

  addSong({ id }, videoId: string) {
    return this.fetchJson('POST', `/${id}/songs`, { videoId })
  }

  followPlaylist({ id }) {
    return this.fetchJson('PUT', `/${id}/follow`)
  }

  searchPlaylists(query: Record<string, string>) {
    const path = `/api/public-playlists?${new URLSearchParams(query)}`
    return this.server.fetchJson('GET', path, { token: this.session.token })
  }
}

export async function createPlaylistUser(server: TestServer, premium = 'none') {
  return new PlaylistDriver(server, await server.createAccountSession('Chi', premium))
}

export function addPlaylistToRoom(member: UserDriver, { id }) {
  return member.runCommand('queue:add', { requestId: randomUUID(), playlistId: id })
}

export function listVideoIds(songs) {
  return songs.map(song => song.videoId)
}
