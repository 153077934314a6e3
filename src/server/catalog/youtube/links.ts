import { createRefusal } from '../../../shared/protocol/errors'
import { KARAOKE_KEYWORD } from '../../../shared/search-query'

const VIDEO_ID_PATTERN = /^[\w-]{11}$/
const YOUTUBE_URL_PATTERN =
  /(?<![\w.-])(?:(?:www|m|music)\.)?(?:youtube(?:-nocookie)?\.com|youtu\.be)\/[^\s<>"]*/i
const APP_LINK_PATTERN = /vnd\.youtube:(?:\/\/)?([\w-]+)/i
/** `/embed/videoseries` and `/embed/live_stream` have 11 characters but name no video. */
const VIDEO_PATH_PATTERN = /^\/(?:embed|shorts|live|watch|v|e)\/(?!videoseries|live_stream)(.+)/i

export function isVideoId(text: string): boolean {
  return VIDEO_ID_PATTERN.test(text)
}

/** Finds the first YouTube URL in `text`, with or without a scheme. */
export function findYoutubeUrl(text: string): URL | null {
  const match = text.match(YOUTUBE_URL_PATTERN)
  return match && new URL(`https://${match[0].replaceAll('&amp;', '&')}`)
}

/** Returns the part of `url` that starts with the video id. */
function findVideoReference(url: URL): string | undefined {
  if (url.hostname.endsWith('youtu.be')) return url.pathname.slice(1)
  if (url.pathname === '/attribution_link') {
    const targetUrl = findYoutubeUrl(`youtube.com${url.searchParams.get('u')}`)
    return targetUrl ? findVideoReference(targetUrl) : undefined
  }
  return url.searchParams.get('v') ?? url.pathname.match(VIDEO_PATH_PATTERN)?.[1]
}

/** Returns the id of the video that `text` links to, or throws `invalidVideoLink`. */
export function parseVideoLink(text: string): string {
  const url = findYoutubeUrl(text)
  const reference = url ? findVideoReference(url) : text.match(APP_LINK_PATTERN)?.[1]
  // Punctuation of the surrounding sentence can follow the id.
  const videoId = reference?.match(/^[\w-]+/)?.[0]
  if (!videoId || !isVideoId(videoId)) throw createRefusal('invalidVideoLink')
  return videoId
}

/** Returns the query's only word, apart from "karaoke", when it has the form of a video id. */
export function findBareVideoId(query: string): string | undefined {
  const text = query.replace(new RegExp(` ${KARAOKE_KEYWORD}$`), '')
  return isVideoId(text) ? text : undefined
}
