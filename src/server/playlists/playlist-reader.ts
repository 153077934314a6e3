import { QueryTypes } from 'sequelize'
import { createRefusal } from '../../shared/protocol/errors'
import type { Playlist, PlaylistSummary } from '../../shared/protocol/playlists'
import { normalizeSearchText } from '../../shared/search-text'
import type { PlaylistModels } from './playlist-models'

export const PUBLIC_PAGE_SIZE = 20

type SummaryRow = Omit<PlaylistSummary, 'isPublic' | 'isFollowed' | 'updatedAt'> & {
  isPublic: number
  isFollowed: number
  updatedAt: Date
}

interface PlaylistPage {
  playlists: PlaylistSummary[]
  nextCursor: string | null
}

const SELECT_SUMMARIES_SQL = `
  SELECT playlists.id, ownerId, name, isPublic, followerCount, updatedAt,
    (SELECT displayName FROM users WHERE users.id = ownerId) AS ownerName,
    (SELECT COUNT(*) FROM playlist_songs WHERE playlistId = playlists.id) AS songCount,
    EXISTS (SELECT 1 FROM follows WHERE userId = :userId AND playlistId = playlists.id) AS isFollowed
  FROM playlists`

/** Reads playlists as `userId` sees them. */
export class PlaylistReader {
  constructor(private readonly models: PlaylistModels) {}

  async getPlaylist(playlistId: string, userId: string): Promise<Playlist> {
    const [summary] = await this.selectSummaries(
      'WHERE id = :playlistId AND (isPublic = TRUE OR ownerId = :userId)',
      { playlistId, userId }
    )
    if (!summary) throw createRefusal('playlistNotFound')
    const songs = await this.models.songs.findAll({
      attributes: ['id', 'videoId', 'title', 'durationSec', 'thumbUrl'],
      where: { playlistId },
      order: ['position'],
      raw: true
    })
    return { ...summary, songCount: songs.length, songs }
  }

  listOwnPlaylists(userId: string): Promise<PlaylistSummary[]> {
    return this.selectSummaries('WHERE ownerId = :userId ORDER BY updatedAt DESC, id', { userId })
  }

  listFollowedPlaylists(userId: string): Promise<PlaylistSummary[]> {
    return this.selectSummaries(
      `JOIN follows ON follows.playlistId = playlists.id
      WHERE follows.userId = :userId AND isPublic = TRUE
      ORDER BY follows.createdAt DESC, id`,
      { userId }
    )
  }

  async searchPublicPlaylists(
    query: string,
    offset: number,
    userId: string
  ): Promise<PlaylistPage> {
    // Normalization leaves nothing of a query of symbols or emoji, so that is matched as typed.
    const normalizedQuery = normalizeSearchText(query)
    const column = normalizedQuery ? 'searchName' : 'name'
    const words = (normalizedQuery || query).split(' ').filter(Boolean)
    const wordEntries = words.map((word, index) => [`word${index}`, word] as const)
    const wordConditions = wordEntries.map(([key]) => `AND INSTR(${column}, :${key}) > 0`)
    const summaries = await this.selectSummaries(
      `WHERE isPublic = TRUE ${wordConditions.join(' ')}
      ORDER BY followerCount DESC, updatedAt DESC, id DESC
      LIMIT :limit OFFSET :offset`,
      { ...Object.fromEntries(wordEntries), userId, offset, limit: PUBLIC_PAGE_SIZE + 1 }
    )
    return {
      playlists: summaries.slice(0, PUBLIC_PAGE_SIZE),
      nextCursor: summaries.length > PUBLIC_PAGE_SIZE ? String(offset + PUBLIC_PAGE_SIZE) : null
    }
  }

  private async selectSummaries(
    clausesSql: string,
    replacements: { userId: string } & Record<string, string | number>
  ): Promise<PlaylistSummary[]> {
    const rows = await this.models.sequelize.query<SummaryRow>(
      `${SELECT_SUMMARIES_SQL} ${clausesSql}`,
      { replacements, type: QueryTypes.SELECT }
    )
    return rows.map(row => ({
      ...row,
      isPublic: Boolean(row.isPublic),
      isFollowed: Boolean(row.isFollowed),
      updatedAt: row.updatedAt.getTime()
    }))
  }
}
