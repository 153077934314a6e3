import { expect, test } from 'vitest'
import { detectDevice } from '../../../src/display/session/device'

test.each([
  ['Samsung TV', 'Mozilla/5.0 (SMART-TV; Linux; Tizen 4.0) SamsungBrowser/2.1 TV Safari/537.36'],
  ['LG TV', 'Mozilla/5.0 (Web0S; Linux/SmartTV) Chrome/53.0.2785.34 Safari/537.36'],
  ['Chromecast', 'Mozilla/5.0 (X11; Linux armv7l) Chrome/90.0 Safari/537.36 CrKey/1.56.500000'],
  ['Mac', 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Safari/605.1.15'],
  [undefined, 'Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0 Mobile Safari/537.36']
])('the device name is %s for %s', (name, userAgent) => {
  expect(detectDevice({ userAgent, maxTouchPoints: 0 })).toEqual({ name, supportsVolume: true })
})

test.each([
  ['iPhone', 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Mobile/15E148'],
  ['iPad', 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Safari/605.1.15']
])('an %s cannot set the volume', (name, userAgent) => {
  expect(detectDevice({ userAgent, maxTouchPoints: 5 })).toEqual({ name, supportsVolume: false })
})
