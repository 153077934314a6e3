import type { Transaction } from 'sequelize'
import type { User } from '../../shared/protocol/accounts'
import type { Video } from '../../shared/protocol/catalog'
import { createRefusal } from '../../shared/protocol/errors'
import { getPlaylistLimits } from '../../shared/protocol/playlists'
import { normalizeSearchText } from '../../shared/search-text'
import type { Clock } from '../clock'
import { generateId } from '../tokens'
import type { PlaylistModels, PlaylistRow, SongRow } from './playlist-models'

function createSongRow(video: Video, playlistId: string, position: number): SongRow {
  return { ...video, id: generateId(), playlistId, position }
}

/** Writes the playlists of `owner`. Row locks keep the limits under concurrent requests. */
export class PlaylistEditor {
  constructor(
    private readonly models: PlaylistModels,
    private readonly clock: Clock
  ) {}

  /** Keeps as many of `videos` as the song limit allows, and returns the new playlist's id. */
  async createPlaylist(owner: User, name: string, videos: Video[]): Promise<string> {
    const { sequelize, users, playlists, songs } = this.models
    const limits = getPlaylistLimits(owner)
    const row: PlaylistRow = {
      id: generateId(),
      ownerId: owner.id,
      name,
      searchName: normalizeSearchText(name),
      isPublic: false,
      followerCount: 0,
      updatedAt: new Date(this.clock.getTime())
    }
    const songRows = videos
      .slice(0, limits.songCount)
      .map((video, position) => createSongRow(video, row.id, position))
    await sequelize.transaction(async transaction => {
      const ownerRow = await users.findByPk(owner.id, { lock: true, transaction })
      if (!ownerRow) throw createRefusal('unauthorized')
      const playlistCount = await playlists.count({ where: { ownerId: owner.id }, transaction })
      if (playlistCount >= limits.playlistCount) {
        throw createRefusal('playlistLimitReached', { limit: limits.playlistCount })
      }
      await playlists.create(row, { transaction })
      await songs.bulkCreate(songRows, { transaction })
    })
    return row.id
  }

  updatePlaylist(
    owner: User,
    playlistId: string,
    { name, isPublic }: Partial<Pick<PlaylistRow, 'name' | 'isPublic'>>
  ): Promise<void> {
    return this.editPlaylist(owner, playlistId, async transaction => {
      await this.models.playlists.update(
        { name, searchName: name && normalizeSearchText(name), isPublic },
        { where: { id: playlistId }, transaction }
      )
    })
  }

  deletePlaylist(owner: User, playlistId: string): Promise<void> {
    return this.editPlaylist(owner, playlistId, async transaction => {
      await this.models.playlists.destroy({ where: { id: playlistId }, transaction })
    })
  }

  addSong(owner: User, playlistId: string, video: Video): Promise<{ isDuplicate: boolean }> {
    return this.editPlaylist(owner, playlistId, async transaction => {
      const songRows = await this.listSongRows(playlistId, transaction)
      if (songRows.some(song => song.videoId === video.videoId)) return { isDuplicate: true }
      const limit = getPlaylistLimits(owner).songCount
      if (songRows.length >= limit) throw createRefusal('playlistFull', { limit })
      const position = (songRows.at(-1)?.position ?? -1) + 1
      await this.models.songs.create(createSongRow(video, playlistId, position), { transaction })
      return { isDuplicate: false }
    })
  }

  moveSong(
    owner: User,
    playlistId: string,
    songId: string,
    beforeSongId: string | null
  ): Promise<void> {
    return this.editPlaylist(owner, playlistId, async transaction => {
      const songRows = await this.listSongRows(playlistId, transaction)
      const movedSong = songRows.find(song => song.id === songId)
      if (!movedSong) throw createRefusal('playlistSongNotFound')
      if (beforeSongId === songId) return
      const otherSongs = songRows.filter(song => song !== movedSong)
      const targetIndex = beforeSongId
        ? otherSongs.findIndex(song => song.id === beforeSongId)
        : otherSongs.length
      if (targetIndex === -1) throw createRefusal('playlistSongNotFound')
      const reorderedSongs = otherSongs
        .toSpliced(targetIndex, 0, movedSong)
        .map((song, position) => ({ ...song, position }))
      await this.models.songs.bulkCreate(reorderedSongs, {
        updateOnDuplicate: ['position'],
        transaction
      })
    })
  }

  removeSong(owner: User, playlistId: string, songId: string): Promise<void> {
    return this.editPlaylist(owner, playlistId, async transaction => {
      await this.models.songs.destroy({ where: { id: songId, playlistId }, transaction })
    })
  }

  /** Runs `applyEdit` while the playlist's row is locked. Only its owner finds the playlist. */
  private editPlaylist<Result>(
    owner: User,
    playlistId: string,
    applyEdit: (transaction: Transaction) => Promise<Result>
  ): Promise<Result> {
    return this.models.sequelize.transaction(async transaction => {
      const playlist = await this.models.playlists.findByPk(playlistId, { lock: true, transaction })
      if (playlist?.ownerId !== owner.id) throw createRefusal('playlistNotFound')
      await playlist.update({ updatedAt: new Date(this.clock.getTime()) }, { transaction })
      return applyEdit(transaction)
    })
  }

  private listSongRows(playlistId: string, transaction: Transaction): Promise<SongRow[]> {
    return this.models.songs.findAll({
      where: { playlistId },
      order: ['position'],
      raw: true,
      transaction
    })
  }
}
