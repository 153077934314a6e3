import { expect, test } from 'vitest'
import { parseScannedText, parseTypedCode } from '../../../src/client/join/parse-code'

test.each([
  [' abc-234 ', { kind: 'room', code: 'ABC234' }],
  ['abcd 2345', { kind: 'pair', code: 'ABCD2345' }],
  ['Sing with us: https://example.com/join/abc234.', { kind: 'room', code: 'ABC234' }],
  ['https://example.com/pair/ABCD2345?source=camera', { kind: 'pair', code: 'ABCD2345' }],
  ['ABC23', null],
  ['', null]
])('parseTypedCode(%j) is %j', (text, expectedCode) => {
  expect(parseTypedCode(text)).toEqual(expectedCode)
})

test.each(['ABC234', 'https://example.com/menu', 'https://example.com/join/ABC2345'])(
  'the scanned text %j is not a Songround code',
  text => {
    expect(parseScannedText(text)).toBeNull()
  }
)
