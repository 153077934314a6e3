import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { identityConfigSchema } from '../../../src/server/auth/auth-config'
import { billingConfigSchema } from '../../../src/server/billing/billing-config'
import { parseConfig } from '../../../src/server/config'
import { createAppStoreSigner } from '../../fakes/app-store-signer'
import { exportPrivateKey, generateEcKeyPair } from '../../fakes/key-pairs'

const directory = mkdtempSync(join(tmpdir(), 'songround-keys-'))
afterAll(() => rmSync(directory, { recursive: true }))

function writeFile(fileName, content) {
  const path = join(directory, fileName)
  writeFileSync(path, content)
  return path
}

function parseSettings(environment) {
  return parseConfig(identityConfigSchema.and(billingConfigSchema), environment)
}

const privateKey = exportPrivateKey(generateEcKeyPair())
const keyPath = writeFile('key.p8', privateKey)

test('without settings, no provider or store is configured and the sandbox is refused', () => {
  expect(parseSettings({})).toEqual({ APP_STORE_ACCEPT_SANDBOX: false })
})

test('the App Store settings yield the contents of their files', async () => {
  const { rootCertificate } = await createAppStoreSigner()
  const certificatePaths = ['Apple Root CA.cer', 'second.cer'].map(name =>
    writeFile(name, rootCertificate)
  )
  const config = parseSettings({
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'KEY1234567',
    APP_STORE_KEY_FILE: keyPath,
    APP_STORE_APP_APPLE_ID: '1234567890',
    APP_STORE_ROOT_CERTIFICATE_FILES: certificatePaths.join(', ')
  })
  expect(config).toMatchObject({
    APP_STORE_KEY_FILE: privateKey,
    APP_STORE_APP_APPLE_ID: 1234567890,
    APP_STORE_ROOT_CERTIFICATE_FILES: [rootCertificate, rootCertificate]
  })
})

test('a service account file saved with a byte order mark is read', () => {
  const serviceAccount = { client_email: 'billing@songround.test', private_key: privateKey }
  const path = writeFile('account.json', `\ufeff${JSON.stringify(serviceAccount)}`)
  expect(parseSettings({ GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: path })).toMatchObject({
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccount
  })
})

test.each([
  ['APP_STORE_ISSUER_ID', { APP_STORE_KEY_ID: 'KEY1234567' }],
  ['APPLE_TEAM_ID', { APPLE_SIGN_IN_KEY_ID: 'KEY1234567', APPLE_SIGN_IN_KEY_FILE: keyPath }]
])('an incomplete group of settings names the missing %s', (name, environment) => {
  expect(() => parseSettings(environment)).toThrow(`${name} is not set`)
})

test.each([
  'APPLE_SIGN_IN_KEY_FILE',
  'APP_STORE_KEY_FILE',
  'APP_STORE_ROOT_CERTIFICATE_FILES',
  'GOOGLE_PLAY_SERVICE_ACCOUNT_FILE'
])('a file with other content is reported as a fault in %s', name => {
  expect(() => parseSettings({ [name]: writeFile('other.txt', 'text') })).toThrow(
    `${name}: must name a readable file`
  )
})
