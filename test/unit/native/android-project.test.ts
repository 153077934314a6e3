import { isAbsolute, relative } from 'node:path'
import { XMLParser } from 'fast-xml-parser'
import { describe, expect, test } from 'vitest'
import { createJoinUrl, createPairUrl, createSignInUrl } from '../../../src/shared/links'
import { colors, fonts } from '../../../src/shared/theme'
import { listMetroModules } from '../../support/metro-modules'
import {
  KOTLIN_DIRECTORY,
  listCaptures,
  listMobileFiles,
  MOBILE_DIRECTORY,
  readMobileFile
} from './mobile-files'

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml'
const RESOURCE_DIRECTORY = 'android/app/src/main/res'
/** The scripts under mobile/, which the React Native Gradle plugin tracks itself. */
const DEFAULT_BUNDLE_INPUT_PATTERN = /^\w.*\.[jt]sx?$/

function parseXml(path) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tagName => ['category', 'data', 'color', 'string', 'style'].includes(tagName)
  })
  return parser.parse(readMobileFile(path), true)
}

function listNames(elements) {
  return elements.map(element => element.name)
}

function listDefinedResources() {
  const fileResources = listMobileFiles(RESOURCE_DIRECTORY, /^(drawable|mipmap).*\.\w+$/).map(
    path => path.replace(/.*\/(drawable|mipmap)[^/]*\/(\w+)\.\w+$/, '$1/$2')
  )
  const valueResources = listMobileFiles(RESOURCE_DIRECTORY, /^values\/.*\.xml$/).flatMap(path =>
    Object.entries(parseXml(path).resources).flatMap(([type, elements]) =>
      listNames(elements).map(name => `${type}/${name}`)
    )
  )
  return [...fileResources, ...valueResources]
}

const { manifest } = parseXml(MANIFEST_PATH)
const { application } = manifest
const [launcherFilter, appLinkFilter, schemeFilter] = application.activity['intent-filter']
const mainActivitySource = readMobileFile(`${KOTLIN_DIRECTORY}/MainActivity.kt`)

describe('Android TV', () => {
  test('the activity is in both the phone and the TV launcher', () => {
    expect(listNames(launcherFilter.category)).toEqual([
      'android.intent.category.LAUNCHER',
      'android.intent.category.LEANBACK_LAUNCHER'
    ])
  })

  test('the application has a banner', () => {
    expect(application.banner).toBe('@drawable/tv_banner')
  })

  test.each([
    'android.software.leanback',
    'android.hardware.camera',
    'android.hardware.camera.autofocus',
    'android.hardware.touchscreen',
    'android.hardware.wifi'
  ])('%s is optional', name => {
    expect(manifest['uses-feature']).toContainEqual({ name, required: 'false' })
  })

  test('MainActivity emits exactly the values of RemoteKey', () => {
    const [union] = listCaptures(readMobileFile('src/native/remote-keys.ts'), /RemoteKey = (.*)/g)

    expect(listCaptures(mainActivitySource, /KEYCODE_MEDIA_\w+ to "(\w+)"/g)).toEqual(
      listCaptures(union, /'(\w+)'/g)
    )
  })
})

describe('Cast', () => {
  test('the manifest names the options provider and the receiver id', () => {
    expect(application['meta-data'].filter(({ name }) => name.includes('cast'))).toEqual([
      {
        name: 'com.google.android.gms.cast.framework.OPTIONS_PROVIDER_CLASS_NAME',
        value: 'com.reactnative.googlecast.GoogleCastOptionsProvider'
      },
      { name: 'com.reactnative.googlecast.RECEIVER_APPLICATION_ID', value: '@string/cast_app_id' }
    ])
  })

  test('the Cast settings activity is visible to the app', () => {
    expect(manifest.queries.intent.action.name).toBe('android.settings.CAST_SETTINGS')
  })
})

describe('links', () => {
  test('join, pair and sign-in URLs of the server are verified app links', () => {
    const pathElements = [createJoinUrl, createPairUrl, createSignInUrl].map(createUrl => ({
      pathPrefix: createUrl('', '')
    }))

    expect(appLinkFilter).toMatchObject({
      autoVerify: 'true',
      data: [{ scheme: 'https' }, { host: '${serverHost}' }, ...pathElements]
    })
  })

  test('the custom scheme opens the app', () => {
    expect(schemeFilter.data).toEqual([{ scheme: 'songround' }])
  })
})

test('Sentry sends no ANR reports', () => {
  expect(application['meta-data']).toContainEqual({ name: 'io.sentry.anr.enable', value: 'false' })
})

test('every bundled source file is an input of the Gradle bundle task', async () => {
  const [inputPathsJson] = listCaptures(
    readMobileFile('android/app/build.gradle'),
    /bundleInputPaths = (.*)/g
  )
  const sourcePaths = (await listMetroModules('android'))
    .filter(path => isAbsolute(path) && !path.includes('node_modules'))
    .map(path => relative(MOBILE_DIRECTORY, path))
  const untrackedPaths = sourcePaths
    .filter(path => !DEFAULT_BUNDLE_INPUT_PATTERN.test(path))
    .filter(path => !JSON.parse(inputPathsJson).some(inputPath => path.startsWith(inputPath)))

  expect(sourcePaths).toContain('app.json')
  expect(untrackedPaths).toEqual([])
})

test('cleartext traffic follows the build type', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}')
  expect(application.networkSecurityConfig).toBeUndefined()
})

test('the manifest requests only the camera, the network and vibration', () => {
  expect(listNames(manifest['uses-permission'])).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE'
  ])
})

test('the activity rotates without restarting', () => {
  expect(application.activity.screenOrientation).toBeUndefined()
  expect(application.activity.configChanges.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize'])
  )
})

test('MainActivity renders the component that app.json names', () => {
  const { name } = JSON.parse(readMobileFile('app.json'))

  expect(listCaptures(mainActivitySource, /getMainComponentName.*"(\w+)"/g)).toEqual([name])
})

test('every referenced resource is defined', () => {
  const xmlPaths = [MANIFEST_PATH, ...listMobileFiles(RESOURCE_DIRECTORY, /\.xml$/)]
  const references = xmlPaths.flatMap(path => listCaptures(readMobileFile(path), /@(\w+\/[\w.]+)/g))
  const gradleResources = listCaptures(
    readMobileFile('android/app/build.gradle'),
    /resValue\("string", "(\w+)"/g
  ).map(name => `string/${name}`)

  expect([...listDefinedResources(), ...gradleResources]).toEqual(
    expect.arrayContaining(references)
  )
})

test('color resources equal the design tokens', () => {
  const { color } = parseXml(`${RESOURCE_DIRECTORY}/values/colors.xml`).resources

  expect(colors).toMatchObject(
    Object.fromEntries(color.map(element => [element.name, element['#text']]))
  )
})

test('every font of the theme is an asset', () => {
  const [assetDirectory] = listCaptures(
    readMobileFile('android/app/build.gradle'),
    /assets\.srcDir\("\$mobileDirectory\/(.+)"\)/g
  )
  const expectedPaths = Object.values(fonts).map(
    font => `${assetDirectory}/fonts/${font.postScriptName}.ttf`
  )

  expect(listMobileFiles(assetDirectory, /\.ttf$/)).toEqual(expectedPaths.sort())
})
