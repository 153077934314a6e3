import { expect, test } from 'vitest'
import { connectGuest, VIDEO_ID } from './connection-fixture'

test('keeps its snapshot while offline and resyncs when it reconnects', async () => {
  const { host, proxy, getState, listEntryIds, waitForState } = await connectGuest()
  const { snapshot } = getState()

  proxy.refuseConnections()
  const entryId = await host.addSong(VIDEO_ID)
  await waitForState({ isOnline: false, snapshot })
  await proxy.forwardConnections()

  await waitForState({ isOnline: true })
  expect(listEntryIds()).toEqual([entryId])
})

test('refuses a request while offline and does not send it later', async () => {
  const { host, proxy, connection, getState, waitForState } = await connectGuest()
  const { volume } = getState().snapshot.room
  proxy.refuseConnections()
  await waitForState({ isOnline: false })

  const result = await connection.sendRequest('playback:command', {
    roomId: host.roomId,
    action: 'volume',
    volume: 1
  })
  await proxy.forwardConnections()
  await waitForState({ isOnline: true })

  expect(result).toMatchObject({ error: { code: 'offline' } })
  expect(getState().snapshot.room.volume).toBe(volume)
})

test('fails a request whose connection is lost before the acknowledgement', async () => {
  const { host, proxy, connection } = await connectGuest()
  proxy.hangConnections()

  const result = connection.sendRequest('room:ping', { roomId: host.roomId })
  proxy.refuseConnections()

  expect(await result).toMatchObject({ error: { code: 'offline' } })
})

test('resumeConnection does not wait for the backoff', async () => {
  const { proxy, connection, waitForState } = await connectGuest()
  connection.socket.io.reconnectionDelay(60_000).reconnectionDelayMax(60_000)
  proxy.refuseConnections()
  await waitForState({ isOnline: false })
  await proxy.forwardConnections()

  connection.resumeConnection()

  await waitForState({ isOnline: true })
})

test('replaces a connection that does not answer the heartbeat', async () => {
  const { proxy, connection, triggerHeartbeat, waitForState } = await connectGuest()
  const disconnectReason = new Promise(resolve => connection.socket.once('disconnect', resolve))
  proxy.hangConnections()
  await proxy.forwardConnections()

  triggerHeartbeat()

  expect(await disconnectReason).toBe('io client disconnect')
  await waitForState({ isOnline: true })
})

test('learns on reconnection that its member was removed meanwhile', async () => {
  const { host, user, proxy, waitForState } = await connectGuest()
  proxy.refuseConnections()

  await host.runCommand('member:remove', { userId: user.id })
  await proxy.forwardConnections()

  await waitForState({ isOnline: false, accessError: { code: 'removedFromRoom' } })
})

test('stops reconnecting with a token that the server refuses', async () => {
  const { connection, triggerHeartbeat, waitForState } = await connectGuest()
  connection.setToken('revoked')
  await waitForState({ accessError: { code: 'unauthorized' } })

  triggerHeartbeat()

  expect(connection.socket.active).toBe(false)
})
