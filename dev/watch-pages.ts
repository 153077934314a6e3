import { resolve } from 'node:path'
import { build, type Rolldown } from 'vite'

async function watchBuild(name: 'web' | 'display', buildDirectory: string): Promise<void> {
  const watcher = (await build({
    configFile: resolve(import.meta.dirname, `../vite.${name}.config.ts`),
    logLevel: 'warn',
    build: { outDir: resolve(buildDirectory, name), watch: {} }
  })) as Rolldown.RolldownWatcher
  await new Promise<void>(resolveFirstBuild => {
    watcher.on('event', event => {
      if (event.code === 'END') resolveFirstBuild()
    })
  })
}

/**
 * Builds the pages as production does, and again on every change, so that an old TV on the LAN and
 * the production CSP both work in development. Resolves after the first build.
 */
export async function watchPages(buildDirectory: string): Promise<void> {
  await Promise.all([watchBuild('web', buildDirectory), watchBuild('display', buildDirectory)])
}
