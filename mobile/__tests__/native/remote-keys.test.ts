import { DeviceEventEmitter } from 'react-native'
import { subscribeToRemoteKeys } from '../../src/native/remote-keys'

test('a listener receives remoteKey events until it unsubscribes', () => {
  const listener = jest.fn()
  const unsubscribe = subscribeToRemoteKeys(listener)

  DeviceEventEmitter.emit('remoteKey', 'playPause')
  unsubscribe()
  DeviceEventEmitter.emit('remoteKey', 'pause')

  expect(listener.mock.calls).toEqual([['playPause']])
})
