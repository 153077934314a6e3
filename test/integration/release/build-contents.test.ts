import { join, relative, resolve } from 'node:path'
import { build, type Rolldown } from 'vite'
import { expect, test, vi } from 'vitest'
import { listMetroModules } from '../../support/metro-modules'

const ROOT_DIRECTORY = resolve(import.meta.dirname, '../../..')
const NON_PRODUCTION_PATH = /^(dev|test|bench|mobile\/dev|mobile\/__tests__)\//

async function listViteModules(buildName: string) {
  vi.stubEnv('NODE_ENV', 'production')
  const result = await build({
    configFile: join(ROOT_DIRECTORY, `vite.${buildName}.config.ts`),
    logLevel: 'error',
    build: { write: false, minify: false }
  })
  const files = [result as Rolldown.RolldownOutput].flat().flatMap(bundle => bundle.output)
  return files.flatMap(file => (file.type === 'chunk' ? file.moduleIds : []))
}

test.each([
  ['server', 'src/server/main.ts', listViteModules],
  ['web', 'src/web/main.tsx', listViteModules],
  ['display', 'src/display/tv-main.ts', listViteModules],
  ['android', 'mobile/index.js', listMetroModules],
  ['ios', 'mobile/index.js', listMetroModules]
])('the %s build holds no dev or test module', async (buildName, entryPath, listModules) => {
  const modulePaths = (await listModules(buildName)).map(path => relative(ROOT_DIRECTORY, path))

  expect(modulePaths).toContain(entryPath)
  expect(modulePaths.filter(path => NON_PRODUCTION_PATH.test(path))).toEqual([])
})
