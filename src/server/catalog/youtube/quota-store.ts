import { QueryTypes, type Sequelize } from 'sequelize'
import type { Clock } from '../../clock'
import { YoutubeError } from './youtube-error'

/** `units` and `searches` mirror YouTube's quotas; the others are this server's shares of them. */
export type QuotaBucket = 'units' | 'searches' | 'lookups' | `user:${string}`

/** YouTube resets quotas at midnight Pacific Time. The `sv-SE` locale writes YYYY-MM-DD. */
const QUOTA_DAY_FORMAT = new Intl.DateTimeFormat('sv-SE', { timeZone: 'America/Los_Angeles' })

function createQuotaError(bucket: QuotaBucket, limit: number): YoutubeError {
  return new YoutubeError('quotaExceeded', `The daily limit of ${limit} ${bucket} is reached`)
}

/** Daily counters in the database, shared by every server process and manual import. */
export class QuotaStore {
  constructor(
    private readonly sequelize: Sequelize,
    private readonly clock: Clock
  ) {}

  /** Counts one use of `bucket`, or throws `quotaExceeded` when today's count is at `limit`. */
  async consumeQuota(bucket: QuotaBucket, limit: number): Promise<void> {
    const replacements = { day: this.getDay(), bucket, limit }
    await this.sequelize.query(
      'INSERT IGNORE INTO youtube_quota_usage (day, bucket, usedCount) VALUES (:day, :bucket, 0)',
      { replacements }
    )
    const updatedRowCount = await this.sequelize.query(
      `UPDATE youtube_quota_usage SET usedCount = usedCount + 1
       WHERE day = :day AND bucket = :bucket AND usedCount < :limit`,
      { replacements, type: QueryTypes.BULKUPDATE }
    )
    if (updatedRowCount === 0) throw createQuotaError(bucket, limit)
  }

  /** Like `consumeQuota`, but counts nothing. */
  async requireQuota(bucket: QuotaBucket, limit: number): Promise<void> {
    if ((await this.getUsedCount(bucket)) >= limit) throw createQuotaError(bucket, limit)
  }

  async refundQuota(bucket: QuotaBucket): Promise<void> {
    await this.sequelize.query(
      `UPDATE youtube_quota_usage SET usedCount = usedCount - 1
       WHERE day = :day AND bucket = :bucket AND usedCount > 0`,
      { replacements: { day: this.getDay(), bucket } }
    )
  }

  async getUsedCount(bucket: QuotaBucket): Promise<number> {
    const usage = await this.sequelize.query<{ usedCount: number }>(
      'SELECT usedCount FROM youtube_quota_usage WHERE day = :day AND bucket = :bucket',
      { replacements: { day: this.getDay(), bucket }, type: QueryTypes.SELECT, plain: true }
    )
    return usage?.usedCount ?? 0
  }

  async deletePastDays(): Promise<void> {
    await this.sequelize.query('DELETE FROM youtube_quota_usage WHERE day < :day', {
      replacements: { day: this.getDay() }
    })
  }

  private getDay(): string {
    return QUOTA_DAY_FORMAT.format(this.clock.getTime())
  }
}
