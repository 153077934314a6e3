import * as z from 'zod'

export const YOUTUBE_PLAYER_SCRIPT_URL = 'https://www.youtube.com/iframe_api'

const countSchema = z.coerce.number('must be a whole number').int().min(0)

export const catalogConfigSchema = z.object({
  YOUTUBE_API_KEY: z.string(),
  YOUTUBE_API_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .default('https://www.googleapis.com/youtube/v3'),
  YOUTUBE_API_TIMEOUT_MS: countSchema.min(1).default(5000),
  YOUTUBE_DAILY_UNITS: countSchema.default(10_000),
  YOUTUBE_DAILY_SEARCHES: countSchema.default(100)
})
export type CatalogConfig = z.output<typeof catalogConfigSchema>
