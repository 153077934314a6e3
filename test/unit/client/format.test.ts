import { expect, test } from 'vitest'
import {
  formatClockDuration,
  formatInitial,
  formatMinutes,
  formatSongTitle
} from '../../../src/client/format'
import { translateError } from '../../../src/client/i18n/translate-error'
import { createRefusal, RefusalError } from '../../../src/shared/protocol/errors'
import { translate } from './translate'

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [215, '3:35'],
  [3725, '1:02:05']
])('%d seconds is %s', (durationSec, expectedText) => {
  expect(formatClockDuration(durationSec)).toBe(expectedText)
})

test.each([
  [59, '59 min'],
  [65, '1 h 5 min']
])('%d minutes is %s', (minutes, expectedText) => {
  expect(formatMinutes(translate, minutes)).toBe(expectedText)
})

test('the empty title of a vanished video is "Video unavailable"', () => {
  expect(formatSongTitle(translate, '')).toBe('Video unavailable')
})

test.each([
  ['a refusal', createRefusal('limitReached', { limit: 2 }), 'Limit reached (2)'],
  ['an unknown code', new RefusalError({ code: 'newCode', message: 'New rule' }), 'New rule'],
  ['an exception', new TypeError('x is undefined'), 'Something went wrong. Try again.']
])('%s has a text for the user', (_name, error, expectedText) => {
  expect(translateError(translate, error)).toBe(expectedText)
})

test.each([
  ['đức', 'Đ'],
  ['🎤 An', '🎤']
])('the initial of "%s" is "%s"', (name, expectedInitial) => {
  expect(formatInitial(name)).toBe(expectedInitial)
})
