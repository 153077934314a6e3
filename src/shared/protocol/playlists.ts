import * as z from 'zod/mini'
import { PLAYLIST_LIMITS, TEXT_LENGTHS } from '../limits'
import { hasPremium, type User } from './accounts'
import { videoSchema } from './catalog'
import { emptySchema, idSchema, timestampSchema } from './fields'
import type { RouteTable } from './route'
import { createTextSchema } from './validation'

export interface PlaylistLimits {
  playlistCount: number
  songCount: number
}

export function getPlaylistLimits(user: Pick<User, 'premium'>): PlaylistLimits {
  return hasPremium(user) ? PLAYLIST_LIMITS.premium : PLAYLIST_LIMITS.free
}

export const playlistNameSchema = createTextSchema(TEXT_LENGTHS.playlistName, 'invalidPlaylistName')

/** An empty query lists every public playlist. */
export const playlistQuerySchema = createTextSchema(
  { min: 0, max: TEXT_LENGTHS.searchQuery.max },
  'invalidPlaylistQuery'
)

/** `id` distinguishes two occurrences of one video. A deleted video has an empty `title`. */
export const playlistSongSchema = z.extend(videoSchema, { id: z.string() })
export type PlaylistSong = z.infer<typeof playlistSongSchema>

export const playlistSummarySchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  ownerName: z.string(),
  name: z.string(),
  isPublic: z.boolean(),
  songCount: z.number(),
  followerCount: z.number(),
  /** Whether the requesting user follows the playlist. */
  isFollowed: z.boolean(),
  updatedAt: timestampSchema
})
export type PlaylistSummary = z.infer<typeof playlistSummarySchema>

export const playlistSchema = z.extend(playlistSummarySchema, {
  songs: z.array(playlistSongSchema)
})
export type Playlist = z.infer<typeof playlistSchema>

const playlistRequestSchema = z.object({ playlistId: idSchema })
const songRequestSchema = z.object({ playlistId: idSchema, songId: idSchema })
const playlistResponseSchema = z.object({ playlist: playlistSchema })

/** Another user's private playlist is refused as `playlistNotFound` on every route. */
export const playlistRoutes = {
  /** Own playlists, most recently updated first, and the public playlists that the user follows. */
  listPlaylists: {
    method: 'get',
    path: '/api/playlists',
    access: 'account',
    input: emptySchema,
    output: z.object({
      playlists: z.array(playlistSummarySchema),
      followedPlaylists: z.array(playlistSummarySchema)
    })
  },
  /** Public playlists whose name contains every word of `q`, most followed first. */
  searchPublicPlaylists: {
    method: 'get',
    path: '/api/public-playlists',
    access: 'session',
    input: z.object({
      q: z.optional(playlistQuerySchema),
      cursor: z.optional(z.string().check(z.regex(/^\d{1,6}$/)))
    }),
    output: z.object({
      playlists: z.array(playlistSummarySchema),
      /** The `cursor` of the next page; null on the last page. */
      nextCursor: z.nullable(z.string())
    })
  },
  /** With `roomId`, it holds that ended room's played songs, less the last `truncatedCount`. */
  createPlaylist: {
    method: 'post',
    path: '/api/playlists',
    access: 'account',
    input: z.object({ name: playlistNameSchema, roomId: z.optional(idSchema) }),
    output: z.object({ playlist: playlistSchema, truncatedCount: z.number() })
  },
  getPlaylist: {
    method: 'get',
    path: '/api/playlists/:playlistId',
    access: 'session',
    input: playlistRequestSchema,
    output: playlistResponseSchema
  },
  updatePlaylist: {
    method: 'patch',
    path: '/api/playlists/:playlistId',
    access: 'account',
    input: z.extend(playlistRequestSchema, {
      name: z.optional(playlistNameSchema),
      isPublic: z.optional(z.boolean())
    }),
    output: playlistResponseSchema
  },
  deletePlaylist: {
    method: 'delete',
    path: '/api/playlists/:playlistId',
    access: 'account',
    input: playlistRequestSchema,
    output: emptySchema
  },
  /** Appends a song. A video that the playlist already holds changes nothing. */
  addSong: {
    method: 'post',
    path: '/api/playlists/:playlistId/songs',
    access: 'account',
    input: z.extend(playlistRequestSchema, { videoId: idSchema }),
    output: z.object({ playlist: playlistSchema, isDuplicate: z.boolean() })
  },
  /** A null `beforeSongId` moves the song last. */
  moveSong: {
    method: 'patch',
    path: '/api/playlists/:playlistId/songs/:songId',
    access: 'account',
    input: z.extend(songRequestSchema, { beforeSongId: z.nullable(idSchema) }),
    output: playlistResponseSchema
  },
  removeSong: {
    method: 'delete',
    path: '/api/playlists/:playlistId/songs/:songId',
    access: 'account',
    input: songRequestSchema,
    output: playlistResponseSchema
  },
  followPlaylist: {
    method: 'put',
    path: '/api/playlists/:playlistId/follow',
    access: 'account',
    input: playlistRequestSchema,
    output: playlistResponseSchema
  },
  unfollowPlaylist: {
    method: 'delete',
    path: '/api/playlists/:playlistId/follow',
    access: 'account',
    input: playlistRequestSchema,
    output: emptySchema
  }
} as const satisfies RouteTable
