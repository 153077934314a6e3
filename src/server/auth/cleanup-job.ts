import { MINUTE_MS } from '../../shared/limits'
import type { PeriodicJob } from '../job-scheduler'
import type { AuthContext } from './auth-context'
import { deleteAccount } from './delete-account'
import { SESSION_IDLE_TIMEOUT_MS } from './session-store'

/** Deletes expired sign-in links, nonces and sessions, and old guests that have no session. */
export function createCleanupJob(context: AuthContext): PeriodicJob {
  const { accounts, clock, sessions, singleUseTokens } = context
  return {
    name: 'account-cleanup',
    intervalMs: 10 * MINUTE_MS,
    async run(signal) {
      await singleUseTokens.deleteExpiredTokens()
      await sessions.deleteExpiredSessions()
      const createdBefore = new Date(clock.getTime() - SESSION_IDLE_TIMEOUT_MS)
      for (const guestId of await accounts.listAbandonedGuestIds(createdBefore)) {
        if (signal.aborted) return
        await deleteAccount(context, guestId)
      }
    }
  }
}
