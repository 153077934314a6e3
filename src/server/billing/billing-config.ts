import { X509Certificate } from 'node:crypto'
import * as z from 'zod'
import { createFileSchema, privateKeyFileSchema, requireSettings } from '../auth/key-settings'

/** Only commas separate paths, because a path can contain spaces. */
const pathListSchema = z.string().transform(text => text.split(/\s*,\s*/).filter(Boolean))

const certificateFileSchema = createFileSchema(
  'a certificate',
  content => new X509Certificate(content).raw
)

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() })
export type ServiceAccount = z.output<typeof serviceAccountSchema>

const appStoreConfigSchema = z.object({
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: privateKeyFileSchema,
  APP_STORE_APP_APPLE_ID: z.coerce.number('must be the numeric Apple ID of the app').int(),
  APP_STORE_ROOT_CERTIFICATE_FILES: pathListSchema.pipe(z.array(certificateFileSchema))
})
export type AppStoreConfig = z.output<typeof appStoreConfigSchema>

export const billingConfigSchema = appStoreConfigSchema
  .partial()
  .extend({
    APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: createFileSchema('a JSON service account key', content =>
      serviceAccountSchema.parse(JSON.parse(new TextDecoder().decode(content)))
    ).optional()
  })
  .superRefine(requireSettings(Object.keys(appStoreConfigSchema.shape)))
export type BillingConfig = z.output<typeof billingConfigSchema>

/** `billingConfigSchema` accepts either all App Store settings or none. */
export function hasAppStoreConfig(config: Partial<AppStoreConfig>): config is AppStoreConfig {
  return config.APP_STORE_KEY_ID !== undefined
}
