import { compact } from 'es-toolkit'
import { QueryTypes, type Sequelize } from 'sequelize'
import { DAY_MS } from '../../shared/limits'
import type { Clock } from '../clock'

const CACHE_LIFETIME_MS = 7 * DAY_MS

/** The video ids that each recent live search returned, shared by every user and process. */
export class LiveSearchCache {
  constructor(
    private readonly sequelize: Sequelize,
    private readonly clock: Clock
  ) {}

  async findVideoIds(queryKey: string): Promise<string[] | null> {
    const search = await this.sequelize.query<{ videoIds: string }>(
      `SELECT videoIds FROM live_searches
       WHERE queryHash = SHA2(:queryKey, 256) AND searchedAt >= :cutoff`,
      { replacements: { queryKey, cutoff: this.getCutoff() }, type: QueryTypes.SELECT, plain: true }
    )
    return search && compact(search.videoIds.split(','))
  }

  async saveVideoIds(queryKey: string, videoIds: string[]): Promise<void> {
    const searchedAt = new Date(this.clock.getTime())
    await this.sequelize.query(
      `REPLACE INTO live_searches (queryHash, videoIds, searchedAt)
       VALUES (SHA2(:queryKey, 256), :videoIds, :searchedAt)`,
      { replacements: { queryKey, videoIds: videoIds.join(','), searchedAt } }
    )
  }

  async deleteExpiredSearches(): Promise<void> {
    await this.sequelize.query('DELETE FROM live_searches WHERE searchedAt < :cutoff', {
      replacements: { cutoff: this.getCutoff() }
    })
  }

  private getCutoff(): Date {
    return new Date(this.clock.getTime() - CACHE_LIFETIME_MS)
  }
}
