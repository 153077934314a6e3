import { hasErrorCode, type ErrorCode } from '../../shared/protocol/errors'
import type { RateLimits } from '../rate-limits'
import { KeyedMutex } from './keyed-mutex'

export interface AttemptSource {
  tokenHash: string
  ipAddress: string
}

/** Limits guesses of room codes, pair codes and passwords. A correct guess is not counted. */
export class AttemptLimiter {
  /** Serializes the attempts of one token, so that concurrent guesses cannot pass one check. */
  private readonly tokenMutex = new KeyedMutex()

  constructor(private readonly rateLimits: RateLimits) {}

  /** Runs `runAttempt` unless a limit is reached. A refusal in `failureCodes` counts as a guess. */
  limitAttempt<Result>(
    { tokenHash, ipAddress }: AttemptSource,
    failureCodes: ErrorCode[],
    runAttempt: () => Promise<Result>
  ): Promise<Result> {
    const { failedAttemptsPerToken, failedAttemptsPerIpAddress } = this.rateLimits
    return this.tokenMutex.runExclusive(tokenHash, async () => {
      await failedAttemptsPerToken.assertPointAvailable(tokenHash)
      await failedAttemptsPerIpAddress.assertPointAvailable(ipAddress)
      try {
        return await runAttempt()
      } catch (error) {
        if (hasErrorCode(error, ...failureCodes)) {
          await failedAttemptsPerToken.consumePoint(tokenHash)
          await failedAttemptsPerIpAddress.consumePoint(ipAddress)
        }
        throw error
      }
    })
  }
}
