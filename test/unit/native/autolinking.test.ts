import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { beforeAll, expect, test } from 'vitest'
import { listMetroModules } from '../../support/metro-modules'
import { listCaptures, runReactNativeCli } from './mobile-files'

const PACKAGE_ROOT_PATTERN = /^(.*node_modules\/(@[^/]+\/)?[^/]+)/g

let config

beforeAll(() => {
  config = JSON.parse(runReactNativeCli('config'))
})

async function listBundledNativePackageRoots(platform) {
  const modulePaths = await listMetroModules(platform)
  const roots = new Set(modulePaths.flatMap(path => listCaptures(path, PACKAGE_ROOT_PATTERN)))
  return [...roots].filter(root => ['android', 'ios'].some(name => existsSync(join(root, name))))
}

test('the React Native CLI finds both projects', () => {
  expect(config.project).toMatchObject({
    android: { applicationId: 'app.songround', mainActivity: '.MainActivity' },
    ios: { xcodeProject: { name: expect.stringMatching(/^Songround\./) } }
  })
})

test.each(['android', 'ios'])(
  '%s links every native package that its bundle imports',
  async platform => {
    const linkedRoots = Object.values(config.dependencies)
      .filter(dependency => dependency.platforms[platform])
      .map(dependency => dependency.root)
    const bundledRoots = await listBundledNativePackageRoots(platform)

    expect(bundledRoots).toContain(config.dependencies['react-native-webview'].root)
    expect(bundledRoots.filter(root => !linkedRoots.includes(root))).toEqual([])
  }
)
