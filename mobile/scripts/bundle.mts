// Builds the release JavaScript of both platforms as Gradle and Xcode do, without their SDKs.
import { execFile } from 'node:child_process'
import { mkdirSync, rmSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join, resolve } from 'node:path'
import { promisify } from 'node:util'
import { BUILD_DIRECTORY } from '../../build-directory.config'

const MOBILE_DIRECTORY = resolve(import.meta.dirname, '..')
const OUTPUT_DIRECTORY = join(BUILD_DIRECTORY, 'mobile')

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe'
}

const runProgram = promisify(execFile)

function resolvePackageFile(packageName: string, filePath: string): string {
  const manifestPath = createRequire(import.meta.url).resolve(`${packageName}/package.json`)
  return join(dirname(manifestPath), filePath)
}

async function createBundle(platform: string, bundlePath: string): Promise<void> {
  await runProgram(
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
    { cwd: MOBILE_DIRECTORY }
  )
}

async function compileBundle(bundlePath: string, bytecodePath: string): Promise<void> {
  const hermescPath = HERMESC_PATHS[process.platform]
  if (!hermescPath) throw new Error(`hermes-compiler has no binary for ${process.platform}.`)
  const hermescArguments = ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]
  await runProgram(resolvePackageFile('hermes-compiler', hermescPath), hermescArguments)
}

async function buildPlatform(platform: string): Promise<void> {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.bundle`)
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`)
  console.log(`Bundling for ${platform}…`)
  await createBundle(platform, bundlePath)
  await compileBundle(bundlePath, bytecodePath)
  console.log(`Wrote ${bytecodePath}`)
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
await Promise.all(['android', 'ios'].map(buildPlatform))
