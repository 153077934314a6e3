import { compact, union } from 'es-toolkit'
import { LRUCache } from 'lru-cache'
import { Op, type Sequelize } from 'sequelize'
import { MINUTE_MS } from '../../shared/limits'
import type { Genre, Video } from '../../shared/protocol/catalog'
import type { Clock } from '../clock'
import { runWithWriteLock } from './write-lock'
import { deletePhrases, insertPhrases } from './search/index-writer'
import { getGenreTag } from './search/search-document'
import { createVideoRow, defineVideoModel, type VideoModel } from './video-model'

/**
 * Stores video metadata and keeps the search index in step with it. A row with an empty `title` is
 * a video that cannot be played: searches and lookups omit it, and a refresh can restore it.
 */
export class VideoStore {
  private readonly model: VideoModel
  /** The lifetime bounds how long another process's write goes unseen. */
  private readonly cache = new LRUCache<string, Video>({ max: 2000, ttl: MINUTE_MS })

  constructor(
    private readonly sequelize: Sequelize,
    private readonly clock: Clock
  ) {
    this.model = defineVideoModel(sequelize)
  }

  async findVideo(videoId: string): Promise<Video | undefined> {
    const cachedVideo = this.cache.get(videoId)
    if (cachedVideo) return cachedVideo
    const videos = await this.findVideos([videoId])
    this.cacheVideos(videos)
    return videos[0]
  }

  cacheVideos(videos: Video[]): void {
    for (const video of videos) this.cache.set(video.videoId, video)
  }

  /** Returns the playable videos among `videoIds`, in the same order. */
  async findVideos(videoIds: string[]): Promise<Video[]> {
    const videos = await this.model.findAll({
      attributes: ['videoId', 'title', 'durationSec', 'thumbUrl'],
      where: { videoId: videoIds, title: { [Op.ne]: '' } },
      raw: true
    })
    return compact(videoIds.map(videoId => videos.find(video => video.videoId === videoId)))
  }

  async isEmpty(): Promise<boolean> {
    return (await this.model.findOne({ attributes: ['rowId'] })) === null
  }

  /** Inserts or overwrites `videos`, whose ids must be distinct, and adds `genre` to their genres. */
  async saveVideos(videos: Video[], genre: Genre | null = null): Promise<void> {
    if (videos.length === 0) return
    const videoIds = videos.map(video => video.videoId)
    const refreshedAt = new Date(this.clock.getTime())
    await runWithWriteLock(this.sequelize, async transaction => {
      const storedRows = await this.model.findAll({
        where: { videoId: videoIds },
        raw: true,
        transaction
      })
      const storedRowsById = new Map(storedRows.map(row => [row.videoId, row]))
      let lastRowId = Number(await this.model.max('rowId', { transaction }))

      const rows = videos.map(video => {
        const storedRow = storedRowsById.get(video.videoId)
        const storedTags = compact(storedRow?.genreTags.split(' ') ?? [])
        const genreTags = union(storedTags, genre ? [getGenreTag(genre)] : [])
        return createVideoRow(video, storedRow?.rowId ?? ++lastRowId, genreTags, refreshedAt)
      })
      await this.model.bulkCreate(rows, {
        updateOnDuplicate: [
          'title',
          'durationSec',
          'thumbUrl',
          'genreTags',
          'segments',
          'searchText'
        ],
        transaction
      })

      const changedRows = rows.filter(
        row => row.segments !== storedRowsById.get(row.videoId)?.segments
      )
      const replacedRows = compact(changedRows.map(row => storedRowsById.get(row.videoId)))
      await deletePhrases(this.sequelize, replacedRows, transaction)
      await insertPhrases(this.sequelize, changedRows, transaction)
    })
    for (const videoId of videoIds) this.cache.delete(videoId)
  }

  /** Returns up to `limit` videos that were last refreshed over `maxAgeMs` ago, oldest first. */
  async listStaleVideoIds(
    maxAgeMs: number,
    limit: number,
    scope: 'all' | 'playable'
  ): Promise<string[]> {
    const rows = await this.model.findAll({
      attributes: ['videoId'],
      where: {
        refreshedAt: { [Op.lt]: new Date(this.clock.getTime() - maxAgeMs) },
        ...(scope === 'playable' && { title: { [Op.ne]: '' } })
      },
      order: ['refreshedAt'],
      limit
    })
    return rows.map(row => row.videoId)
  }

  async markRefreshed(videoIds: string[]): Promise<void> {
    const refreshedAt = new Date(this.clock.getTime())
    await runWithWriteLock(this.sequelize, transaction =>
      this.model.update({ refreshedAt }, { where: { videoId: videoIds }, transaction })
    )
  }
}
