import { expect, test } from 'vitest'
import { appendKaraokeKeyword } from '../../../src/shared/search-query'
import { normalizeSearchText } from '../../../src/shared/search-text'

test('appends "karaoke" to a query that lacks it', () => {
  expect(appendKaraokeKeyword(' em  ơi ')).toBe('em ơi karaoke')
})

test.each([
  ['has the word', 'KARAOKE em ơi'],
  ['has the word in full-width letters', 'ｋａｒａｏｋｅ hello'],
  ['is a link', 'https://youtu.be/aB3_dE6-gH9'],
  ['is too short', 'a'],
  ['would exceed 100 characters', 'a'.repeat(93)]
])('appends nothing to a query that %s', (_name, query) => {
  expect(appendKaraokeKeyword(query)).toBe(query)
})

test.each([
  ['Đắp Mộ Cuộc Tình', 'dap mo cuoc tinh'],
  ['Ðường xưa', 'duong xua'],
  ['Don´t  (ＳＴＯＰ)!', 'dont stop'],
  ['Beyoncé, Mötley Crüe & MØ', 'beyonce motley crue mo'],
  ['İstanbul Straße', 'istanbul strasse'],
  ['𝐁𝐨𝐥𝐝 🎤', 'bold'],
  ['사랑해'.normalize('NFD'), '사랑해'],
  ['ｶﾞﾗｽ', 'ガラス']
])('normalizes "%s" to "%s"', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText)
})
