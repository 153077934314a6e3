// Builds the release JavaScript of both platforms as Gradle and Xcode do, without their SDKs.
import { execFileSync } from 'node:child_process'
import { mkdirSync, rmSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join, resolve } from 'node:path'
import { BUILD_DIRECTORY } from '../../build-directory.config'

const MOBILE_DIRECTORY = resolve(import.meta.dirname, '..')
const OUTPUT_DIRECTORY = join(BUILD_DIRECTORY, 'mobile')

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe'
}

function resolvePackageFile(packageName: string, filePath: string): string {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`)
  return join(dirname(manifestPath), filePath)
}

function createBundle(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      resolvePackageFile('react-native', 'cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${join(OUTPUT_DIRECTORY, `${platform}-assets`)}`
    ],
    { cwd: MOBILE_DIRECTORY, stdio: 'inherit' }
  )
}

function compileBundle(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform]
  if (!hermescPath) throw new Error(`hermes-compiler has no binary for ${process.platform}.`)
  execFileSync(
    resolvePackageFile('hermes-compiler', hermescPath),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' }
  )
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const platform of ['android', 'ios']) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.bundle`)
  createBundle(platform, bundlePath)
  compileBundle(bundlePath, join(OUTPUT_DIRECTORY, `${platform}.hbc`))
}
