import { DeviceEventEmitter } from 'react-native'

export type RemoteKey = 'playPause' | 'play' | 'pause'

/**
 * Calls `listener` for each media key that MainActivity.kt forwards on Android TV.
 * Returns the function that unsubscribes.
 */
export function subscribeToRemoteKeys(listener: (key: RemoteKey) => void): () => void {
  const subscription = DeviceEventEmitter.addListener('remoteKey', listener)
  return () => subscription.remove()
}
