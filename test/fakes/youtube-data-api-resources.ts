import { escape } from 'es-toolkit'

export interface YoutubeVideo {
  videoId: string
  title: string
  /** ISO 8601. The default is 205 seconds. */
  duration?: string
  isEmbeddable?: boolean
  isAgeRestricted?: boolean
  liveBroadcastContent?: 'none' | 'live' | 'upcoming'
  regionRestriction?: { allowed?: string[]; blocked?: string[] }
}

export interface ApiFailure {
  status: number
  reason: string
  message: string
}

export const API_FAILURES = {
  quotaExceeded: {
    status: 403,
    reason: 'quotaExceeded',
    message: 'The request cannot be completed because you have exceeded your quota.'
  },
  searchQuotaExceeded: {
    status: 429,
    reason: 'rateLimitExceeded',
    message: "Quota exceeded for quota metric 'Search Queries' and limit 'Search Queries per day'."
  },
  rateLimitExceeded: {
    status: 429,
    reason: 'rateLimitExceeded',
    message: "Quota exceeded for quota metric 'Queries' and limit 'Queries per minute'."
  },
  accessNotConfigured: {
    status: 403,
    reason: 'accessNotConfigured',
    message: 'The API is disabled.'
  },
  keyInvalid: { status: 400, reason: 'badRequest', message: 'API key not valid.' },
  invalidParameter: { status: 400, reason: 'badRequest', message: 'A parameter is invalid.' },
  invalidPageToken: { status: 400, reason: 'invalidPageToken', message: 'Invalid page token.' },
  playlistNotFound: { status: 404, reason: 'playlistNotFound', message: 'Playlist not found.' },
  internalError: { status: 500, reason: 'internalError', message: 'Internal error.' },
  backendError: { status: 503, reason: 'backendError', message: 'Backend error.' }
} satisfies Record<string, ApiFailure>

export function createErrorBody({ status, reason, message }: ApiFailure) {
  return { error: { code: status, message, errors: [{ domain: 'youtube', reason, message }] } }
}

export function createVideoResource(video: YoutubeVideo) {
  const thumbnailDirectory = `https://i.ytimg.com/vi/${video.videoId}`
  return {
    id: video.videoId,
    snippet: {
      title: video.title,
      liveBroadcastContent: video.liveBroadcastContent ?? 'none',
      thumbnails: {
        default: { url: `${thumbnailDirectory}/default.jpg`, width: 120, height: 90 },
        medium: { url: `${thumbnailDirectory}/mqdefault.jpg`, width: 320, height: 180 }
      }
    },
    contentDetails: {
      duration: video.duration ?? 'PT3M25S',
      contentRating: video.isAgeRestricted ? { ytRating: 'ytAgeRestricted' } : {},
      regionRestriction: video.regionRestriction
    },
    status: { privacyStatus: 'public', embeddable: video.isEmbeddable ?? true }
  }
}

/** Unlike `videos.list`, `search.list` escapes titles. */
export function createSearchResource({ videoId, title }: YoutubeVideo) {
  return { id: { kind: 'youtube#video', videoId }, snippet: { title: escape(title) } }
}

export function createPlaylistItemResource(videoId: string) {
  return { id: `item-${videoId}`, contentDetails: { videoId } }
}
