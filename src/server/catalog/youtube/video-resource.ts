import type { youtube_v3 } from '@googleapis/youtube'
import { attempt } from 'es-toolkit'
import { parse } from 'tinyduration'
import type { Video } from '../../../shared/protocol/catalog'
import type { ErrorCode } from '../../../shared/protocol/errors'

export type VideoResource = youtube_v3.Schema$Video

/** Returns 0, the duration of a live stream, when `isoDuration` is missing or malformed. */
function parseDurationSec(isoDuration: string | null | undefined): number {
  const [, duration] = attempt(() => parse(isoDuration ?? ''))
  const { weeks = 0, days = 0, hours = 0, minutes = 0, seconds = 0 } = duration ?? {}
  return Math.round((((weeks * 7 + days) * 24 + hours) * 60 + minutes) * 60 + seconds)
}

/** Returns why the embedded player cannot play the video, or null when it can. */
export function findUnplayableReason({
  snippet,
  contentDetails,
  status
}: VideoResource): ErrorCode | null {
  if (!snippet?.title || status?.privacyStatus === 'private') return 'videoNotFound'
  const isLive = (snippet.liveBroadcastContent ?? 'none') !== 'none'
  if (isLive || parseDurationSec(contentDetails?.duration) === 0) return 'videoIsLive'
  if (contentDetails?.contentRating?.ytRating === 'ytAgeRestricted') return 'videoAgeRestricted'
  const isBlockedEverywhere = contentDetails?.regionRestriction?.allowed?.length === 0
  return status?.embeddable && !isBlockedEverywhere ? null : 'videoNotEmbeddable'
}

export function convertVideoResource({ id, snippet, contentDetails }: VideoResource): Video {
  const thumbnails = snippet?.thumbnails
  return {
    videoId: id ?? '',
    title: snippet?.title ?? '',
    durationSec: parseDurationSec(contentDetails?.duration),
    // `medium` is the smallest 16:9 size.
    thumbUrl: (thumbnails?.medium ?? thumbnails?.high ?? thumbnails?.default)?.url ?? ''
  }
}
