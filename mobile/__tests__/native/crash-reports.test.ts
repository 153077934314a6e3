import { NativeModules } from 'react-native'

const DSN = 'https://key@sentry.invalid/1'
const PERSONAL_DATA = {
  name: 'Nguyễn Thị An',
  email: 'singer@example.com',
  token: 'session-token-0123456789',
  roomCode: 'K7MQ2X',
  searchText: 'bohemian rhapsody',
  installationId: 'installation-0123456789'
}

// The real SDK runs on this native module, which it resolves at import time.
const nativeSentry = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({ id: 'app.songround', version: '1.0.0', build: '7' }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  fetchNativeDeviceContexts: async () => ({
    user: { id: PERSONAL_DATA.installationId },
    contexts: {
      app: { device_app_hash: PERSONAL_DATA.installationId },
      device: { model: 'iPhone16,1', name: PERSONAL_DATA.name, id: PERSONAL_DATA.installationId },
      os: { name: 'iOS', version: '26.0' }
    }
  }),
  disableNativeFramesTracking: jest.fn(),
  addBreadcrumb: jest.fn(),
  setContext: jest.fn(),
  setExtra: jest.fn(),
  setTag: jest.fn(),
  setUser: jest.fn()
}
NativeModules.RNSentry = nativeSentry

const Sentry = require('@sentry/react-native')
const { startCrashReports } = require('../../src/native/crash-reports')

/** Returns the envelope that the SDK passes to the native transport for `error`. */
async function captureEnvelope(error) {
  nativeSentry.captureEnvelope.mockClear()
  Sentry.captureException(error)
  await Sentry.flush()
  const [envelopeBase64] = nativeSentry.captureEnvelope.mock.lastCall
  return Buffer.from(envelopeBase64, 'base64').toString('utf8')
}

test('the SDK does not start without a DSN', () => {
  startCrashReports('')

  expect(Sentry.getClient()).toBeUndefined()
  expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled()
})

describe('with a DSN', () => {
  beforeAll(() => startCrashReports(DSN))

  test('an event carries the error type, stack, release and device model', async () => {
    const envelope = await captureEnvelope(new RangeError('out of range'))
    const [, , eventJson] = envelope.split('\n')

    expect(JSON.parse(eventJson)).toMatchObject({
      release: 'app.songround@1.0.0+7',
      contexts: { device: { model: 'iPhone16,1' }, os: { name: 'iOS', version: '26.0' } },
      exception: {
        values: [
          {
            type: 'RangeError',
            stacktrace: {
              frames: expect.arrayContaining([
                expect.objectContaining({ lineno: expect.any(Number) })
              ])
            }
          }
        ]
      }
    })
  })

  test('an event carries no name, email address, token, code or search text', async () => {
    const { name, email, token, roomCode, searchText } = PERSONAL_DATA
    Sentry.setUser({ username: name, email })
    Sentry.setTag('roomCode', roomCode)
    Sentry.setExtra('authorization', token)
    Sentry.setContext('route', { query: searchText })
    Sentry.addBreadcrumb({ category: 'xhr', data: { url: `/api/search?query=${searchText}` } })
    // `Error.stack` starts with the message, so the SDK can parse its lines as stack frames.
    const message = [
      `${name} searched for ${searchText}`,
      `https://songround.example/join/${roomCode}`,
      `at ${name} (https://songround.example/${token}:9001:1)`,
      `${email} opened https://songround.example/sign-in/${token}`
    ].join('\n')

    const envelope = await captureEnvelope(new TypeError(message, { cause: new Error(email) }))

    expect(envelope).toContain('TypeError')
    expect(Object.values(PERSONAL_DATA).filter(value => envelope.includes(value))).toEqual([])
  })

  test('an event tells Sentry not to record the IP address', async () => {
    expect(await captureEnvelope(new SyntaxError('invalid'))).toContain('"infer_ip":"never"')
  })

  test('the native SDK starts without sessions or events of its own', () => {
    expect(nativeSentry.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({
        enableAutoSessionTracking: false,
        enableNativeCrashHandling: false,
        enableAppHangTracking: false,
        enableWatchdogTerminationTracking: false,
        enableCaptureFailedRequests: false
      })
    )
  })
})
