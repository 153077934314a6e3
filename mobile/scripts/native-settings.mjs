// Plain JavaScript, because Gradle, CocoaPods and Xcode run it with Node alone.
import { readFileSync } from 'node:fs'

/** The Cast SDK requires an id even when casting is off. This is Google's default receiver. */
const DEFAULT_CAST_APP_ID = 'CC1AD845'

const SIGNING_VARIABLE_NAMES = {
  android: [
    'ANDROID_KEYSTORE_PATH',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD'
  ],
  // Xcode reports a missing team itself.
  ios: []
}

/** Parses the JSON file `fileName` of the mobile workspace. */
export function readMobileJson(fileName) {
  return JSON.parse(readFileSync(new URL(`../${fileName}`, import.meta.url), 'utf8'))
}

/** Returns the build settings that Info.plist and the entitlements refer to. */
export function createXcconfig({ serverUrl, castAppId }, version) {
  return [
    '// Written by `pod install` from app.json and package.json.',
    `SERVER_HOST = ${new URL(serverUrl).hostname}`,
    `CAST_APP_ID = ${castAppId || DEFAULT_CAST_APP_ID}`,
    `MARKETING_VERSION = ${version}`
  ].join('\n')
}

/** Returns one message for each setting that would make a release build unusable. */
export function listReleaseErrors({ serverUrl, castAppId, sentryDsn }, platform, environment) {
  const errors = []
  if (!/^https:\/\/[a-z0-9.-]+(:\d+)?$/.test(serverUrl) || serverUrl.endsWith('.example')) {
    errors.push(
      `serverUrl in mobile/app.json must be your server's https origin, in lower case and without a trailing slash; got "${serverUrl}".`
    )
  }
  if (castAppId && !/^[0-9A-F]{8}$/.test(castAppId)) {
    errors.push(
      `castAppId in mobile/app.json must be empty or 8 upper-case hexadecimal digits; got "${castAppId}".`
    )
  }
  if (sentryDsn && !/^https:\/\/\w+@\S+\/\d+$/.test(sentryDsn)) {
    errors.push('sentryDsn in mobile/app.json must be empty or https://KEY@HOST/PROJECT_ID.')
  }
  for (const name of SIGNING_VARIABLE_NAMES[platform]) {
    if (!environment[name]) errors.push(`The environment variable ${name} is not set.`)
  }
  return errors
}
