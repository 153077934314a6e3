import * as z from 'zod'
import { privateKeyFileSchema, requireSettings } from './key-settings'

export const mailConfigSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an email address')
})
export type MailConfig = z.output<typeof mailConfigSchema>

export const identityConfigSchema = z
  .object({
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_SIGN_IN_KEY_ID: z.string().optional(),
    APPLE_SIGN_IN_KEY_FILE: privateKeyFileSchema.optional(),
    GOOGLE_WEB_CLIENT_ID: z.string().optional()
  })
  .superRefine(
    requireSettings(['APPLE_SIGN_IN_KEY_ID', 'APPLE_SIGN_IN_KEY_FILE'], ['APPLE_TEAM_ID'])
  )
export type IdentityConfig = z.output<typeof identityConfigSchema>
