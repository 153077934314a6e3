import * as z from 'zod/mini'
import { TEXT_LENGTHS } from '../limits'
import { isValidSearchQuery } from '../search-query'
import type { RouteTable } from './route'
import { createCheck, normalizeText } from './validation'

export const GENRES = ['pop', 'ballad', 'bolero', 'rock', 'rap', 'k-pop', 'kids'] as const
export type Genre = (typeof GENRES)[number]

export const videoSchema = z.object({
  videoId: z.string(),
  title: z.string(),
  durationSec: z.number(),
  thumbUrl: z.string()
})
export type Video = z.infer<typeof videoSchema>

export const videoPageSchema = z.object({
  videos: z.array(videoSchema),
  /** The `cursor` of the next page; null on the last page. */
  nextCursor: z.nullable(z.string()),
  /** True when no title has every word and `videos` holds the closest titles. */
  isApproximate: z.boolean()
})
export type VideoPage = z.infer<typeof videoPageSchema>

/** Words as typed, or text that holds a video link. */
export const searchQuerySchema = z
  .string()
  .check(
    z.overwrite(normalizeText),
    createCheck(isValidSearchQuery, 'invalidSearchQuery', { ...TEXT_LENGTHS.searchQuery })
  )

export const catalogRoutes = {
  searchVideos: {
    method: 'get',
    path: '/api/videos',
    access: 'session',
    input: z.object({
      q: z.optional(searchQuerySchema),
      genre: z.optional(z.pipe(z.string().check(z.toLowerCase()), z.enum(GENRES))),
      cursor: z.optional(z.string())
    }),
    output: videoPageSchema
  },
  searchVideosLive: {
    method: 'post',
    path: '/api/videos/live-search',
    access: 'session',
    input: z.object({ q: searchQuerySchema }),
    output: z.object({ videos: z.array(videoSchema) })
  }
} as const satisfies RouteTable
