import { beforeAll, describe, expect, test } from 'vitest'
import { listMobileFiles, readMobileFile, runReactNativeCli } from './mobile-files'

let config

beforeAll(() => {
  config = JSON.parse(runReactNativeCli('config'))
})

test('the React Native CLI finds both projects', () => {
  expect(config.project).toMatchObject({
    android: { applicationId: 'app.songround', mainActivity: '.MainActivity' },
    ios: { xcodeProject: { name: expect.stringMatching(/^Songround\./) } }
  })
})

describe.each([
  ['@invertase/react-native-apple-authentication', 'ios'],
  ['@react-native-google-signin/google-signin', 'android'],
  ['react-native-vision-camera-barcode-scanner', 'android']
])('%s', (packageName, platform) => {
  test(`is linked on ${platform} only`, () => {
    const { platforms } = config.dependencies[packageName]

    expect(Object.keys(platforms).filter(name => platforms[name])).toEqual([platform])
  })

  test(`is imported from .${platform} files only`, () => {
    const otherImporterPaths = listMobileFiles('src', /\.tsx?$/).filter(
      path => !path.includes(`.${platform}.`) && readMobileFile(path).includes(`'${packageName}'`)
    )

    expect(otherImporterPaths).toEqual([])
  })
})
