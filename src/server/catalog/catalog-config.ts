import * as z from 'zod'

export const YOUTUBE_PLAYER_SCRIPT_URL = 'https://www.youtube.com/iframe_api'

export const catalogConfigSchema = z.object({
  YOUTUBE_API_KEY: z.string(),
  YOUTUBE_API_URL: z.url().default('https://www.googleapis.com/youtube/v3')
})
