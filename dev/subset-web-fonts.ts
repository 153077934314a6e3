// Writes src/web/styles/fonts from the phone app's fonts. Run: npx tsx dev/subset-web-fonts.ts
import { readFile, writeFile } from 'node:fs/promises'
import { resolve } from 'node:path'
import { range } from 'es-toolkit'
import subsetFont from 'subset-font'
import { fonts } from '../src/shared/theme'

const INPUT_DIRECTORY = resolve(import.meta.dirname, '../mobile/assets/fonts')
const OUTPUT_DIRECTORY = resolve(import.meta.dirname, '../src/web/styles/fonts')
const SUBSET_OPTIONS = { targetFormat: 'woff2' as const, keepFeatures: ['kern'], noHinting: true }

function listCharacters(firstCodePoint: number, lastCodePoint: number): string {
  return String.fromCodePoint(...range(firstCodePoint, lastCodePoint + 1))
}

const ENGLISH_CHARACTERS = `${listCharacters(0x20, 0x7e)}\u00a0·–—‘’“”…•`
const VIETNAMESE_CHARACTERS = `${listCharacters(0x1ea0, 0x1ef9)}ÀÁÂÃÈÉÊÌÍÒÓÔÕÙÚÝàáâãèéêìíòóôõùúýĂăĐđĨĩŨũƠơƯư`
/** Digits, capitals and punctuation. */
const CODE_CHARACTERS = `${listCharacters(0x20, 0x5f)}•`
const TIME_CHARACTERS = ' 0123456789:'

async function writeSubset(fontName: string, characters: string, suffix = ''): Promise<void> {
  const source = await readFile(resolve(INPUT_DIRECTORY, `${fontName}.ttf`))
  const subset = await subsetFont(source, characters, SUBSET_OPTIONS)
  await writeFile(resolve(OUTPUT_DIRECTORY, `${fontName}${suffix}.woff2`), subset)
}

await writeSubset(fonts.regular.postScriptName, ENGLISH_CHARACTERS + VIETNAMESE_CHARACTERS)
await writeSubset(fonts.bold.postScriptName, ENGLISH_CHARACTERS + VIETNAMESE_CHARACTERS)
await writeSubset(fonts.mono.postScriptName, CODE_CHARACTERS)
await writeSubset(fonts.mono.postScriptName, TIME_CHARACTERS, '-Digits')
