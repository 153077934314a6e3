import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { BUILD_DIRECTORY } from '../../build-directory.config'

/** Returns the path of each module in the release bundle that `npm run build:mobile` wrote. */
export async function listMetroModules(platform: string): Promise<string[]> {
  const sourceMapPath = join(BUILD_DIRECTORY, 'mobile', `${platform}.bundle.map`)
  return JSON.parse(await readFile(sourceMapPath, 'utf8')).sources
}
