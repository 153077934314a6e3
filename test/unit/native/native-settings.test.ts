import { describe, expect, test } from 'vitest'
import { createXcconfig, listReleaseErrors } from '../../../mobile/scripts/native-settings.mjs'

const appConfig = {
  serverUrl: 'https://karaoke.example.com',
  castAppId: '1A2B3C4D',
  sentryDsn: 'https://key@sentry.example.com/42'
}

describe('createXcconfig', () => {
  test('defines the host, the Cast app id and the version', () => {
    expect(createXcconfig(appConfig, '1.2.3').split('\n').slice(1)).toEqual([
      'SERVER_HOST = karaoke.example.com',
      'CAST_APP_ID = 1A2B3C4D',
      'MARKETING_VERSION = 1.2.3'
    ])
  })

  test('uses the default receiver when castAppId is empty', () => {
    expect(createXcconfig({ ...appConfig, castAppId: '' }, '1.2.3')).toContain(
      'CAST_APP_ID = CC1AD845'
    )
  })
})

describe('listReleaseErrors', () => {
  test('accepts a complete configuration', () => {
    expect(listReleaseErrors(appConfig, 'ios', {})).toEqual([])
  })

  test('accepts a configuration without Cast and Sentry', () => {
    expect(listReleaseErrors({ ...appConfig, castAppId: '', sentryDsn: '' }, 'ios', {})).toEqual([])
  })

  test.each([
    ['serverUrl', 'https://songround.example'],
    ['serverUrl', 'http://karaoke.example.com'],
    ['serverUrl', 'https://karaoke.example.com/'],
    ['serverUrl', 'karaoke.example.com'],
    ['castAppId', '1A2B3C4D '],
    ['sentryDsn', 'sentry.example.com']
  ])('rejects %s "%s"', (key, value) => {
    expect(listReleaseErrors({ ...appConfig, [key]: value }, 'ios', {})).toEqual([
      expect.stringContaining(`${key} in mobile/app.json`)
    ])
  })

  test('names the missing Android signing variable', () => {
    const environment = {
      ANDROID_KEYSTORE_PATH: '/keys/upload.jks',
      ANDROID_KEYSTORE_PASSWORD: 'password',
      ANDROID_KEY_PASSWORD: 'password'
    }

    expect(listReleaseErrors(appConfig, 'android', environment)).toEqual([
      'The environment variable ANDROID_KEY_ALIAS is not set.'
    ])
  })
})
