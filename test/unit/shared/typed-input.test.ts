import { expect, test } from 'vitest'
import { selectLanguage } from '../../../src/shared/i18n/languages'
import { codeSchema, displayNameSchema } from '../../../src/shared/protocol/fields'
import { parseInput } from '../../../src/shared/protocol/validation'

test.each([
  ['surrounding spaces', '  An ', 'An'],
  ['a line break', 'An\nNguyen', 'An Nguyen'],
  ['a no-break space', 'An\u00a0Nguyen', 'An Nguyen'],
  ['NFD accents', 'Hiếu'.normalize('NFD'), 'Hiếu'],
  ['a bidirectional override', '\u202eAn', 'An'],
  ['half of a surrogate pair', 'An🎤'.slice(0, -1), 'An'],
  ['markup', '<b>An</b>', '<b>An</b>'],
  ['24 decomposed letters', 'ế'.repeat(24).normalize('NFD'), 'ế'.repeat(24)],
  ['24 emoji', '🎤'.repeat(24), '🎤'.repeat(24)],
  ['a joined emoji', '👩\u200d🎤', '👩\u200d🎤']
])('accepts a display name with %s', (_description, typedName, expectedName) => {
  expect(parseInput(displayNameSchema, typedName)).toBe(expectedName)
})

test.each([
  ['only spaces', '   '],
  ['only zero-width spaces', '\u200b\u200b'],
  ['25 characters', 'a'.repeat(25)]
])('refuses a display name with %s', (_description, typedName) => {
  expect(() => parseInput(displayNameSchema, typedName)).toThrow(
    'Enter a name of 1 to 24 characters'
  )
})

test.each(['abcd2345', ' ABCD 2345 ', 'abcd-2345', 'ABCD–2345', 'ＡＢＣＤ２３４５'])(
  'normalizes the code %j',
  typedCode => {
    expect(parseInput(codeSchema, typedCode)).toBe('ABCD2345')
  }
)

test.each([
  [['vi-VN'], 'vi'],
  [['ko-KR', 'VI_vn', 'en'], 'vi'],
  [['en-GB', 'vi'], 'en'],
  [['fr'], 'en']
])('selects the language for %j', (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage)
})
