import type { FakeVideo } from '../../dev/catalog/fake-videos'
import { PHASE_DURATIONS_MS } from '../../src/shared/limits'
import type { Playlist } from '../../src/shared/protocol/playlists'
import type { ServerDriver } from './server-driver'
import type { UserDriver } from './socket-driver'

/** Add these to the server's catalogue before using the driver. */
export const SONGS: FakeVideo[] = Array.from({ length: 22 }, (_value, index) => ({
  videoId: `song-${index + 1}`,
  title: `Song ${index + 1}`,
  durationSec: 200
}))

export function listSongTitles(songCount: number) {
  return SONGS.slice(0, songCount).map(song => song.title)
}

/** Arranges and reads one user's playlists over HTTP. */
export class LibraryDriver {
  private readonly server: ServerDriver
  private readonly token: string

  constructor(server: ServerDriver, session: { token: string }) {
    this.server = server
    this.token = session.token
  }

  /** The playlist holds the first `songCount` of `SONGS`. Returns its id. */
  async createPlaylist(name: string, { songCount = 0, isPublic = false } = {}): Promise<string> {
    const { id } = (await this.fetchJson('POST', '', { name })).playlist
    for (const { videoId } of SONGS.slice(0, songCount)) {
      await this.fetchJson('POST', `/${id}/songs`, { videoId })
    }
    if (isPublic) await this.setPublic(id, true)
    return id
  }

  async createPlaylists(playlistCount: number) {
    for (let index = 1; index <= playlistCount; index++) await this.createPlaylist(`List ${index}`)
  }

  async setPublic(playlistId: string, isPublic: boolean) {
    await this.fetchJson('PATCH', `/${playlistId}`, { isPublic })
  }

  async followPlaylist(playlistId: string) {
    await this.fetchJson('PUT', `/${playlistId}/follow`)
  }

  async listPlaylists() {
    return (await this.fetchJson('GET', '')).playlists
  }

  async fetchPlaylist(playlistId: string): Promise<Playlist> {
    return (await this.fetchJson('GET', `/${playlistId}`)).playlist
  }

  async fetchSongTitles(playlistId: string) {
    return (await this.fetchPlaylist(playlistId)).songs.map(song => song.title)
  }

  private fetchJson(method: string, path: string, body?: object) {
    return this.server.fetchJson(method, `/api/playlists${path}`, { token: this.token, body })
  }
}

/** Plays the first `songCount` of `SONGS` to their end in the room of `host`. */
export async function playSongs(server: ServerDriver, host: UserDriver, songCount: number) {
  const tv = await server.pairDisplay(host)
  for (const { videoId } of SONGS.slice(0, songCount)) {
    await host.addSong(videoId)
    await server.advanceClock(PHASE_DURATIONS_MS.upNext)
    await tv.reportPlayback('ended')
  }
}
