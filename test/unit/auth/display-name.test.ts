import { expect, test } from 'vitest'
import { selectDisplayName } from '../../../src/server/auth/display-name'

test.each([
  [{ givenName: 'Chi', guestName: 'Bảo', email: 'an@example.com' }, 'Chi'],
  [{ givenName: ' \u200b', guestName: 'Bảo', email: 'an@example.com' }, 'Bảo'],
  [{ givenName: '🎤'.repeat(30), email: null }, '🎤'.repeat(24)],
  [{ email: 'an.nguyen1990@example.com' }, 'An'],
  [{ email: '0901234567@example.com' }, 'Singer'],
  [{ email: 'xk7q2m@privaterelay.appleid.com' }, 'Singer'],
  [{ email: null }, 'Singer']
])('the sources %j give the display name %s', (sources, expectedName) => {
  expect(selectDisplayName(sources)).toBe(expectedName)
})
