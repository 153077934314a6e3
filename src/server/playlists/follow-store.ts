import { QueryTypes, type Transaction } from 'sequelize'
import { createRefusal } from '../../shared/protocol/errors'
import type { Clock } from '../clock'
import type { PlaylistModels } from './playlist-models'

export const MAX_FOLLOW_COUNT = 200

/** A follow of a playlist that became private is hidden from the user, so it does not count. */
const LIST_VISIBLE_FOLLOWS_SQL = `
  SELECT playlistId FROM follows JOIN playlists ON playlists.id = follows.playlistId
  WHERE userId = :userId AND isPublic = TRUE`

/** Changes a follow and its playlist's `followerCount` in one transaction. Every write is idempotent. */
export class FollowStore {
  constructor(
    private readonly models: PlaylistModels,
    private readonly clock: Clock
  ) {}

  async followPlaylist(userId: string, playlistId: string): Promise<void> {
    const { sequelize, users, playlists, follows } = this.models
    await sequelize.transaction(async transaction => {
      const user = await users.findByPk(userId, { lock: true, transaction })
      if (!user) throw createRefusal('unauthorized')
      const playlist = await playlists.findByPk(playlistId, { lock: true, transaction })
      if (playlist?.ownerId === userId) throw createRefusal('cannotFollowOwnPlaylist')
      if (!playlist?.isPublic) throw createRefusal('playlistNotFound')
      const followedIds = await this.listVisiblePlaylistIds(userId, transaction)
      if (followedIds.includes(playlistId)) return
      if (followedIds.length >= MAX_FOLLOW_COUNT) {
        throw createRefusal('followLimitReached', { limit: MAX_FOLLOW_COUNT })
      }
      const createdAt = new Date(this.clock.getTime())
      await follows.create({ userId, playlistId, createdAt }, { transaction })
      await playlist.increment('followerCount', { transaction })
    })
  }

  async unfollowPlaylist(userId: string, playlistId: string): Promise<void> {
    const { sequelize, playlists, follows } = this.models
    await sequelize.transaction(async transaction => {
      const playlist = await playlists.findByPk(playlistId, { lock: true, transaction })
      const deletedCount = await follows.destroy({ where: { userId, playlistId }, transaction })
      if (deletedCount > 0) await playlist?.decrement('followerCount', { transaction })
    })
  }

  async unfollowAllPlaylists(userId: string): Promise<void> {
    for (const { playlistId } of await this.models.follows.findAll({ where: { userId } })) {
      await this.unfollowPlaylist(userId, playlistId)
    }
  }

  private async listVisiblePlaylistIds(
    userId: string,
    transaction: Transaction
  ): Promise<string[]> {
    const rows = await this.models.sequelize.query<{ playlistId: string }>(
      LIST_VISIBLE_FOLLOWS_SQL,
      { replacements: { userId }, type: QueryTypes.SELECT, transaction }
    )
    return rows.map(row => row.playlistId)
  }
}
