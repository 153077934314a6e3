// The native modules of react-native-google-cast. The library's JavaScript runs unchanged above them.
import { DeviceEventEmitter, NativeModules } from 'react-native'
import type { CastState, Device } from 'react-native-google-cast'
import type { FakeEmbeddedDisplay } from '../../../test/fakes/fake-embedded-display'

const DEVICE: Partial<Device> = { deviceId: 'device-1', friendlyName: 'Living Room TV' }
const SESSION = { id: 'session-1' }
const INITIAL_STATE = {
  /** Null is Android without Google Play services. */
  castState: 'notConnected' as `${CastState}` | null,
  isDiscoveryRunning: false,
  /** The receiver of the current session. */
  receiver: null as FakeEmbeddedDisplay | null,
  namespace: null as string | null
}

/** What the Cast SDK reports. A test changes it before it launches the app. */
export const castSdk = { ...INITIAL_STATE }

export function resetCastSdk() {
  Object.assign(castSdk, INITIAL_STATE)
}

export function emitSessionEvent(eventName: string, error?: string) {
  DeviceEventEmitter.emit(eventName, { session: SESSION, error })
}

/** Runs `receiver` in a session without any event, as if the app had been closed meanwhile. */
export async function connectReceiver(receiver: FakeEmbeddedDisplay) {
  Object.assign(castSdk, { receiver, castState: 'connected' })
  await receiver.loadPage(message => {
    DeviceEventEmitter.emit('CHANNEL_MESSAGE_RECEIVED', { namespace: castSdk.namespace, message })
  })
}

/** Chooses the device in the SDK's dialog. */
export async function chooseCastDevice(receiver: FakeEmbeddedDisplay) {
  emitSessionEvent('SESSION_STARTING')
  await connectReceiver(receiver)
  emitSessionEvent('SESSION_STARTED')
}

/** Closes the receiver and ends the session. Stop casting has no `error`. */
export function endCastSession(error?: string) {
  if (!castSdk.receiver) return
  castSdk.receiver.closePage()
  Object.assign(castSdk, { receiver: null, namespace: null, castState: 'notConnected' })
  emitSessionEvent('SESSION_ENDED', error)
}

function requireReceiver() {
  if (!castSdk.receiver) throw new Error('There is no Cast session')
  return castSdk.receiver
}

function createNativeModule(eventNames: string[], methods: object) {
  const constants = Object.fromEntries(eventNames.map(name => [name, name]))
  return { ...constants, ...methods, addListener() {}, removeListeners() {} }
}

export function installCastSdk() {
  NativeModules.RNGCCastContext = createNativeModule(['CAST_STATE_CHANGED'], {
    getCastState: async () => castSdk.castState,
    showCastDialog: jest.fn(async () => true)
  })
  NativeModules.RNGCDiscoveryManager = createNativeModule([], {
    isRunning: async () => castSdk.isDiscoveryRunning,
    startDiscovery: async () => void (castSdk.isDiscoveryRunning = true)
  })
  NativeModules.RNGCSessionManager = createNativeModule(
    ['STARTING', 'STARTED', 'START_FAILED', 'RESUMED', 'ENDED'].map(name => `SESSION_${name}`),
    {
      getCurrentCastSession: async () => castSdk.receiver && SESSION,
      endCurrentSession: async () => endCastSession()
    }
  )
  NativeModules.RNGCCastSession = createNativeModule(
    ['CHANNEL_MESSAGE_RECEIVED', 'CHANNEL_UPDATED'],
    {
      getCastDevice: async () => requireReceiver() && DEVICE,
      sendMessage: async (_namespace, text) => requireReceiver().receiveText(text),
      async addChannel(namespace) {
        requireReceiver()
        castSdk.namespace = namespace
        return { namespace, connected: true, writable: true }
      },
      async removeChannel() {
        requireReceiver()
        castSdk.namespace = null
      }
    }
  )
}
