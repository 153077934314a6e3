import { expect, test } from 'vitest'
import { fonts } from '../../../src/shared/theme'
import { listCaptures, listMobileFiles, readMobileFile, readPlist } from './mobile-files'

const infoPlist = readPlist('ios/Songround/Info.plist')
const entitlements = readPlist('ios/Songround/Songround.entitlements')
const privacyManifest = readPlist('ios/Songround/PrivacyInfo.xcprivacy')

test('Cast discovery has its Bonjour services and local network text', () => {
  expect(infoPlist).toMatchObject({
    CastAppId: '$(CAST_APP_ID)',
    NSBonjourServices: ['_googlecast._tcp', '_$(CAST_APP_ID)._googlecast._tcp'],
    NSLocalNetworkUsageDescription: expect.stringContaining('Chromecast')
  })
})

test.each(['en', 'vi'])('every permission text has a translation for %s', language => {
  const strings = readMobileFile(`ios/Songround/${language}.lproj/InfoPlist.strings`)
  const expectedKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))

  expect(expectedKeys).toContain('NSCameraUsageDescription')
  expect(listCaptures(strings, /^"(\w+)" = "[^"]+";$/gm)).toEqual(expectedKeys)
})

test('universal links use the server host', () => {
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:$(SERVER_HOST)'
  ])
})

test('the custom scheme opens the app', () => {
  expect(infoPlist.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['songround'] }])
})

test('the app is entitled to Sign in with Apple', () => {
  expect(entitlements['com.apple.developer.applesignin']).toEqual(['Default'])
})

test('the app uses the scene life cycle', () => {
  expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' }
    ]
  })
})

test('Info.plist has no cleartext exception', () => {
  expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity')
})

test('an iPhone can rotate to landscape for the in-app display', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight'
  ])
})

test('no component renders StatusBar, which fails while view controllers own the bar', () => {
  const componentPaths = ['App.tsx', ...listMobileFiles('src', /\.tsx$/)]

  expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true)
  expect(componentPaths.filter(path => readMobileFile(path).includes('<StatusBar'))).toEqual([])
})

test('every font of the theme is registered', () => {
  const expectedFileNames = Object.values(fonts).map(font => `${font.postScriptName}.ttf`)

  expect(infoPlist.UIAppFonts).toEqual(expectedFileNames.sort())
})

test('the privacy manifest declares no tracking', () => {
  expect(privacyManifest.NSPrivacyTracking).toBe(false)
})

test('the privacy manifest declares what the server stores about a user', () => {
  const linkedTypes = privacyManifest.NSPrivacyCollectedDataTypes.filter(
    entry => entry.NSPrivacyCollectedDataTypeLinked
  ).map(entry => entry.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''))

  expect(linkedTypes).toEqual([
    'Name',
    'EmailAddress',
    'UserID',
    'PurchaseHistory',
    'OtherUserContent',
    'ProductInteraction'
  ])
})

test('the privacy manifest declares crash data as not linked to the user', () => {
  expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
      NSPrivacyCollectedDataTypeLinked: false
    })
  )
})
