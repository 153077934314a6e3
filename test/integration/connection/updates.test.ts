import { expect, test } from 'vitest'
import { connectGuest, VIDEO_ID } from './connection-fixture'

test('applies an update without fetching a snapshot', async () => {
  const { host, connection, listEntryIds } = await connectGuest()
  const sentEventNames = []
  connection.socket.onAnyOutgoing(eventName => sentEventNames.push(eventName))

  const entryId = await host.addSong(VIDEO_ID)

  await expect.poll(listEntryIds).toEqual([entryId])
  expect(sentEventNames).toEqual([])
})

test('resyncs when it sees a gap in the versions', async () => {
  const { host, listEntryIds, addSongWithLostUpdate } = await connectGuest()
  const missedEntryId = await addSongWithLostUpdate()

  const laterEntryId = await host.addSong(VIDEO_ID)

  await expect.poll(listEntryIds).toEqual([missedEntryId, laterEntryId])
})

test('catches up with a missed last update at the next heartbeat', async () => {
  const { listEntryIds, addSongWithLostUpdate, triggerHeartbeat } = await connectGuest()
  const missedEntryId = await addSongWithLostUpdate()
  expect(listEntryIds()).toEqual([])

  triggerHeartbeat()

  await expect.poll(listEntryIds).toEqual([missedEntryId])
})

test('loses no update that is committed during a resync', async () => {
  const { host, connection, listEntryIds } = await connectGuest()

  for (let index = 0; index < 20; index++) {
    await Promise.all([host.addSong(VIDEO_ID), connection.syncRoom()])
  }

  await expect.poll(listEntryIds).toHaveLength(20)
})

test('after joining another room, applies the updates of that room only', async () => {
  const { server, host, connection, listEntryIds } = await connectGuest()
  const otherHost = await server.createRoom()

  await Promise.all([host.addSong(VIDEO_ID), connection.joinRoom({ code: otherHost.roomCode })])
  await host.addSong(VIDEO_ID)
  const entryId = await otherHost.addSong(VIDEO_ID)

  await expect.poll(listEntryIds).toEqual([entryId])
})

test('after a refused join, still follows the previous room', async () => {
  const { host, connection, listEntryIds } = await connectGuest()

  const result = await connection.joinRoom({ code: 'ZZZZZZ' })
  const entryId = await host.addSong(VIDEO_ID)

  expect(result).toMatchObject({ error: { code: 'roomNotFound' } })
  await expect.poll(listEntryIds).toEqual([entryId])
})
