import { deburr } from 'es-toolkit'

/** Apostrophes in every typed form, and invisible characters. Neither separates words. */
const IGNORED_CHARACTERS = /['`´‘’ʻʼ′＇\p{Default_Ignorable_Code_Point}]/gu
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{Mn}\p{Mc}]*/gu

/**
 * Returns the words of `text` in lower case and without Latin accents, joined by single spaces:
 * `Đừng, Don't (ＳＴＯＰ)!` becomes `dung dont stop`. The result has no SQL or search operator.
 */
export function normalizeSearchText(text: string): string {
  const foldedText = deburr(text.replace(IGNORED_CHARACTERS, '').normalize('NFKD')).toLowerCase()
  return (foldedText.normalize('NFC').match(WORD_PATTERN) ?? []).join(' ')
}
