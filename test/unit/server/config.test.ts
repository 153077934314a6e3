import { expect, test } from 'vitest'
import { parseConfig, serverConfigSchema } from '../../../src/server/config'

const environment = {
  DATABASE_URL: 'mysql://app:secret@db.example/songround',
  PUBLIC_URL: 'https://songround.example'
}
const parseEnvironment = overrides =>
  parseConfig(serverConfigSchema, { ...environment, ...overrides })

test('names every missing variable in one line', () => {
  expect(() => parseConfig(serverConfigSchema, {})).toThrow(
    'Invalid configuration: DATABASE_URL is not set; PUBLIC_URL is not set. See .env.example.'
  )
})

test('omits the value of an invalid DATABASE_URL', () => {
  expect(() =>
    parseEnvironment({ DATABASE_URL: 'postgres://app:secret@db.example/songround' })
  ).toThrow(
    /^Invalid configuration: DATABASE_URL: must be a mysql:\/\/ URL\. See \.env\.example\.$/
  )
})

test('requires a database name in DATABASE_URL', () => {
  expect(() => parseEnvironment({ DATABASE_URL: 'mysql://root@db.example' })).toThrow(
    'DATABASE_URL: must end with a database name'
  )
})

test.each(['100%', '12#ab', '12?ab'])('refuses the unencoded password %s', password => {
  expect(() => parseEnvironment({ REDIS_URL: `redis://app:${password}@redis.example` })).toThrow(
    'REDIS_URL: must have its special characters percent-encoded'
  )
})

test('reduces PUBLIC_URL to its origin', () => {
  expect(parseEnvironment({ PUBLIC_URL: 'HTTPS://Songround.example/' }).PUBLIC_URL).toBe(
    'https://songround.example'
  )
})

test('reads TRUSTED_PROXIES with spaces and a trailing comma', () => {
  expect(parseEnvironment({ TRUSTED_PROXIES: '127.0.0.1, 192.0.2.0/24,' }).TRUSTED_PROXIES).toEqual(
    ['127.0.0.1', '192.0.2.0/24']
  )
})

test('refuses a TRUSTED_PROXIES value that is not an address', () => {
  expect(() => parseEnvironment({ TRUSTED_PROXIES: 'true' })).toThrow(
    'TRUSTED_PROXIES: must list IP addresses or CIDR ranges'
  )
})
