import type { Sequelize } from 'sequelize'
import { DAY_MS } from '../../shared/limits'
import type { Clock } from '../clock'
import { runWithWriteLock } from './write-lock'

/** One room is no evidence: a TV's own network or configuration gives the same player errors. */
const MIN_FAILED_ROOM_COUNT = 2
const FAILURE_LIFETIME_MS = 30 * DAY_MS

const UPDATE_DEMOTION_SQL = `UPDATE catalog_videos SET isDemoted = (
  SELECT COUNT(*) >= ${MIN_FAILED_ROOM_COUNT} FROM playback_failures
  WHERE playback_failures.videoId = catalog_videos.videoId
)`

/** Demotes a video in search results while it has recent failures in several rooms. */
export class PlaybackFailureStore {
  constructor(
    private readonly sequelize: Sequelize,
    private readonly clock: Clock
  ) {}

  recordFailure(videoId: string, roomId: string): Promise<void> {
    const replacements = { videoId, roomId, failedAt: new Date(this.clock.getTime()) }
    return runWithWriteLock(this.sequelize, async transaction => {
      const options = { replacements, transaction }
      await this.sequelize.query(
        `REPLACE INTO playback_failures (videoId, roomId, failedAt)
         VALUES (:videoId, :roomId, :failedAt)`,
        options
      )
      await this.sequelize.query(`${UPDATE_DEMOTION_SQL} WHERE videoId = :videoId`, options)
    })
  }

  deleteExpiredFailures(): Promise<void> {
    const cutoff = new Date(this.clock.getTime() - FAILURE_LIFETIME_MS)
    return runWithWriteLock(this.sequelize, async transaction => {
      const options = { replacements: { cutoff }, transaction }
      await this.sequelize.query('DELETE FROM playback_failures WHERE failedAt < :cutoff', options)
      await this.sequelize.query(`${UPDATE_DEMOTION_SQL} WHERE isDemoted = TRUE`, options)
    })
  }
}
