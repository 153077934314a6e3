import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { sumBy, uniq } from 'es-toolkit'
import { Linter } from 'eslint'
import { expect, test } from 'vitest'
import { BUILD_DIRECTORY } from '../../../build-directory.config'
import { compatData, isSupportedByOldestChromium } from '../../e2e/support/display-legacy-apis'

function readFiles(directory: string, extension: string) {
  const fileNames = readdirSync(directory).filter(fileName => fileName.endsWith(extension))
  expect(fileNames).not.toEqual([])
  return fileNames.map(fileName => readFileSync(join(directory, fileName), 'utf8'))
}

const readScripts = () => readFiles(join(BUILD_DIRECTORY, 'display/assets'), '.js')

test('the JavaScript of the display is at most 170 kB gzipped', () => {
  expect(sumBy(readScripts(), script => gzipSync(script).length)).toBeLessThanOrEqual(170_000)
})

test('the scripts parse as ES2016, the newest syntax that Chromium 53 has', () => {
  const config = { languageOptions: { ecmaVersion: 2016, sourceType: 'script' } } as const

  expect(readScripts().flatMap(script => new Linter().verify(script, config))).toEqual([])
})

test('the style sheets use only the CSS that Chromium 53 has', () => {
  const css = readFiles('src/display/styles', '.css')
    .join('')
    .replace(/\/\*.*?\*\//gs, '')
  const properties = uniq([...css.matchAll(/^ +([a-z][a-z-]*):\s/gm)].map(match => match[1]))

  const newerProperties = properties.filter(
    property => !isSupportedByOldestChromium(compatData.css.properties[property])
  )

  // The build adds the -webkit- prefix of user-select.
  expect(newerProperties).toEqual(['user-select'])
  expect(css).not.toMatch(/\b(clamp|min|max)\(|display: grid|:is\(|:focus-visible/)
})
