import * as z from 'zod'

export type YoutubeErrorKind =
  | 'quotaExceeded'
  /** A channel or playlist is missing or private. */
  | 'notFound'
  | 'invalidPageToken'
  /** A timeout, a network failure, a short-term rate limit or a 5xx status. */
  | 'transient'
  /** Any other 4xx status, such as for an invalid key or a wrong `YOUTUBE_API_URL`. */
  | 'rejected'

/** Holds neither the request URL nor the API key, so it is safe to log. */
export class YoutubeError extends Error {
  override readonly name = 'YoutubeError'

  constructor(
    readonly kind: YoutubeErrorKind,
    message: string
  ) {
    super(message)
  }
}

const errorBodySchema = z.object({
  error: z.object({
    message: z.string().default(''),
    errors: z.array(z.object({ reason: z.string() })).default([])
  })
})
const requestErrorSchema = z.object({
  code: z.string().catch('no response'),
  response: z
    .object({ status: z.number(), data: errorBodySchema.nullable().catch(null) })
    .optional()
})

function classifyResponse(status: number, reason: string, message: string): YoutubeErrorKind {
  if (reason === 'quotaExceeded' || reason === 'dailyLimitExceeded') return 'quotaExceeded'
  if (status === 429 || /rateLimitExceeded/i.test(reason)) {
    return /per day/i.test(message) ? 'quotaExceeded' : 'transient'
  }
  if (reason === 'invalidPageToken') return 'invalidPageToken'
  // Such as `channelForbidden`, `playlistItemsNotAccessible` and `watchLaterNotAccessible`.
  if (/^(channel|playlist|watch)/.test(reason)) return 'notFound'
  return status >= 400 && status < 500 ? 'rejected' : 'transient'
}

/** Converts an error of the Google client, which holds the API key in its URL. */
export function convertRequestError(error: unknown, apiKey: string): YoutubeError {
  const { code, response } = requestErrorSchema.parse(error)
  if (!response) return new YoutubeError('transient', `Cannot reach YOUTUBE_API_URL (${code})`)
  const reason = response.data?.error.errors[0]?.reason ?? 'no reason'
  const message = response.data?.error.message ?? ''
  return new YoutubeError(
    classifyResponse(response.status, reason, message),
    `The YouTube Data API answered ${response.status} (${reason}) ${message.replaceAll(apiKey, '[redacted]')}`.trim()
  )
}

export function hasErrorKind(error: unknown, ...kinds: YoutubeErrorKind[]): error is YoutubeError {
  return error instanceof YoutubeError && kinds.includes(error.kind)
}
