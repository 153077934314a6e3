import dotenv from 'dotenv'
import { attempt } from 'es-toolkit'
import * as z from 'zod'
import { StartupError } from './startup-error'

export type Environment = Record<string, string | undefined>

export const commaSeparatedSchema = z
  .string()
  .transform(text => text.split(/[\s,]+/).filter(Boolean))

const PERCENT_ENCODING_MESSAGE =
  'must have its special characters percent-encoded, such as % as %25'

/** An unencoded `/`, `?` or `#` ends the host early, which puts a part of the password in messages. */
function isPercentEncoded(url: string): boolean {
  const [error] = attempt(() => decodeURIComponent(url))
  return !error && !/\/\/.*[/?#].*@/.test(url)
}

/** The settings of `createApp`. An entry point adds the settings of the services it hands in. */
export const serverConfigSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^mysql$/, error: 'must be a mysql:// URL' })
    .regex(/\/\/[^/]+\/[\w-]+(\?.*)?$/, 'must end with a database name')
    .refine(isPercentEncoded, PERCENT_ENCODING_MESSAGE),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .transform(url => new URL(url).origin),
  PORT: z.coerce.number().int().min(1).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  REDIS_URL: z
    .url({ protocol: /^rediss?$/, error: 'must be a redis:// or rediss:// URL' })
    .refine(isPercentEncoded, PERCENT_ENCODING_MESSAGE)
    .optional(),
  TRUSTED_PROXIES: commaSeparatedSchema
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list IP addresses or CIDR ranges'
        )
      )
    )
    .default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  CONTACT_EMAIL: z.email().optional(),
  CAST_APP_ID: z
    .string()
    .toUpperCase()
    .regex(/^[0-9A-Z]{8}$/, 'must be the 8-character application id')
    .optional(),
  APP_ID: z.string().default('app.songround'),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedSchema.default([])
})
export type ServerConfig = z.output<typeof serverConfigSchema>

/** Returns the process environment, with `.env` supplying the variables that it does not set. */
export function readEnvironment(): Environment {
  dotenv.config({ quiet: true })
  const trimmedEntries = Object.entries(process.env).map(([name, value]) => [name, value?.trim()])
  return Object.fromEntries(trimmedEntries.filter(([, value]) => value))
}

/** Throws a `StartupError` that names every invalid variable and none of their values. */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment
): z.output<Schema> {
  const result = schema.safeParse(environment)
  if (result.success) return result.data
  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0])
    return environment[name] === undefined ? `${name} is not set` : `${name}: ${issue.message}`
  })
  throw new StartupError(`Invalid configuration: ${problems.join('; ')}. See .env.example.`)
}
