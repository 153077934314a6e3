import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join, resolve } from 'node:path'
import plist from 'plist'

export const MOBILE_DIRECTORY = resolve(import.meta.dirname, '../../../mobile')
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/songround'

export function resolveMobilePath(path) {
  return join(MOBILE_DIRECTORY, path)
}

export function readMobileFile(path) {
  return readFileSync(resolveMobilePath(path), 'utf8')
}

export function readPlist(path) {
  return plist.parse(readMobileFile(path))
}

/** Returns the paths under `directory` that match `pattern`, relative to the mobile workspace. */
export function listMobileFiles(directory, pattern) {
  return readdirSync(resolveMobilePath(directory), { recursive: true, encoding: 'utf8' })
    .filter(path => pattern.test(path))
    .map(path => join(directory, path))
    .sort()
}

/** Returns the first capture group of each match of `pattern`. */
export function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1])
}

export function runReactNativeCli(...cliArguments) {
  const manifestPath = createRequire(import.meta.url).resolve('react-native/package.json')
  return execFileSync(process.execPath, [join(dirname(manifestPath), 'cli.js'), ...cliArguments], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe'
  })
}
