import { describe, expect, test } from 'vitest'
import { DisplayDriver } from '../../support/socket-driver'
import {
  disconnectDisplay,
  fetchEntry,
  fetchOutcome,
  fetchRoom,
  runConcurrently,
  startSharedServer,
  VIDEO_ID
} from '../rooms/room-helpers'

// Time advances only through `advanceClock`, so that timeouts can be tested at their boundaries.
const clock = { now: Date.now(), getTime: () => clock.now }
const server = await startSharedServer({ dependencies: { clock } })

async function advanceClock(advanceMs: number) {
  clock.now += advanceMs
  await server.app.context.scheduler.runJobs()
}

/** A room with two displays, 60 seconds into the first of two songs. */
async function createPlayingRoom(displayFields = {}) {
  const host = await server.createRoom()
  const primary = await server.pairDisplay(host, displayFields)
  const secondary = await server.pairDisplay(host, displayFields)
  const [entryId, nextEntryId] = await runConcurrently(2, () => host.addSong(VIDEO_ID))
  await advanceClock(8000)
  await primary.reportPlayback('playing', { positionSec: 60 })
  return { host, primary, secondary, entryId, nextEntryId }
}

describe('reports', () => {
  test.each([
    ['ended', {}],
    ['error', { errorCode: 150 }],
    ['blocked', {}],
    ['playing', { positionSec: 5 }]
  ])('%s from a secondary display changes nothing', async (state, fields) => {
    const { host, secondary } = await createPlayingRoom()
    const snapshot = await host.fetchSnapshot()
    await secondary.reportPlayback(state, fields)
    expect(await host.fetchSnapshot()).toEqual(snapshot)
  })

  test('an unavailable video is reported to the catalogue', async () => {
    const { host, primary } = await createPlayingRoom()
    await primary.reportPlayback('error', { errorCode: 150 })
    expect(server.app.fakeVideoSearch.playbackFailures).toContainEqual({
      videoId: VIDEO_ID,
      roomId: host.roomId
    })
  })

  test('three unavailable videos in a row pause the room', async () => {
    const { host, primary } = await createPlayingRoom()
    const [, fourthEntryId] = await runConcurrently(2, () => host.addSong(VIDEO_ID))
    for (let index = 0; index < 3; index++) {
      await primary.reportPlayback('error', { errorCode: 150 })
      await advanceClock(5000)
    }
    expect(await fetchRoom(host)).toMatchObject({
      currentEntryId: fourthEntryId,
      pauseReason: 'repeatedUnavailable'
    })
  })

  test('a Skip made while the display was offline wins over its late ended report', async () => {
    const { host, primary, entryId, nextEntryId } = await createPlayingRoom()
    const { attemptId } = await fetchRoom(primary)
    await disconnectDisplay(primary, host)
    await host.controlPlayback('skip')
    await primary.connect()
    await primary.reportPlayback('ended', { attemptId })
    expect((await fetchEntry(host, entryId)).status).toBe('skipped')
    expect((await fetchEntry(host, nextEntryId)).status).toBe('playing')
  })
})

describe('switching the primary display', () => {
  test('continues the same attempt at the current position', async () => {
    const { host, secondary } = await createPlayingRoom()
    const { attemptId } = await fetchRoom(host)
    await advanceClock(3000)
    await host.runCommand('tv:set-primary', { displayId: secondary.display.id })
    expect(await fetchRoom(host)).toMatchObject({
      tvDeviceId: secondary.display.id,
      attemptId,
      positionSec: 63
    })
  })

  test('is refused for an offline display', async () => {
    const { host, secondary } = await createPlayingRoom()
    await disconnectDisplay(secondary, host)
    expect(await fetchOutcome(host, 'tv:set-primary', { displayId: secondary.display.id })).toBe(
      'displayOffline'
    )
  })
})

describe('failover', () => {
  test('a secondary takes over after 15 seconds', async () => {
    const { host, primary, secondary } = await createPlayingRoom()
    await disconnectDisplay(primary, host)
    await advanceClock(14_999)
    expect((await fetchRoom(host)).tvDeviceId).toBe(primary.display.id)
    await advanceClock(1)
    expect((await fetchRoom(host)).tvDeviceId).toBe(secondary.display.id)
  })

  test('the former primary returns as a secondary', async () => {
    const { host, primary, secondary } = await createPlayingRoom()
    await disconnectDisplay(primary, host)
    await advanceClock(15_000)
    await primary.connect()
    expect((await fetchRoom(primary)).tvDeviceId).toBe(secondary.display.id)
  })

  test('a primary that reconnects in time stays primary', async () => {
    const { host, primary } = await createPlayingRoom()
    await disconnectDisplay(primary, host)
    await primary.connect()
    await advanceClock(60_000)
    expect((await fetchRoom(host)).tvDeviceId).toBe(primary.display.id)
  })

  test('unpairing the primary promotes a secondary at once', async () => {
    const { host, primary, secondary } = await createPlayingRoom()
    await host.runCommand('tv:unpair', { displayId: primary.display.id })
    expect((await fetchRoom(host)).tvDeviceId).toBe(secondary.display.id)
  })

  test('a display paired while the primary is offline becomes primary', async () => {
    const { host, primary } = await createPlayingRoom()
    await disconnectDisplay(primary, host)
    const newDisplay = await server.pairDisplay(host)
    expect((await fetchRoom(host)).tvDeviceId).toBe(newDisplay.display.id)
  })

  test('with every display offline, the song waits for the first that returns', async () => {
    const { host, primary, secondary, entryId } = await createPlayingRoom()
    await disconnectDisplay(secondary, host)
    await disconnectDisplay(primary, host)
    await advanceClock(600_000)
    await secondary.connect()
    expect(await fetchRoom(secondary)).toMatchObject({
      tvDeviceId: secondary.display.id,
      currentEntryId: entryId
    })
  })
})

describe('two tabs with one display token', () => {
  async function openNewerTab(olderTab: DisplayDriver) {
    const eventNames = []
    olderTab.socket.onAny(eventName => eventNames.push(eventName))
    await new DisplayDriver(server.url, olderTab).connect()
    await expect.poll(() => olderTab.socket.connected).toBe(false)
    return eventNames
  }

  test('the older tab is told before it is disconnected', async () => {
    const { primary } = await createPlayingRoom()
    expect((await openNewerTab(primary)).at(-1)).toBe('tv:replaced')
  })

  test('the disconnection of the older tab starts no failover', async () => {
    const { host, primary } = await createPlayingRoom()
    await openNewerTab(primary)
    await advanceClock(15_000)
    expect((await fetchRoom(host)).tvDeviceId).toBe(primary.display.id)
  })
})

describe('a backgrounded in-app display', () => {
  test('pauses the room until it returns, when it is primary', async () => {
    const { host, primary } = await createPlayingRoom({ kind: 'in-app' })
    const displayId = primary.display.id
    await host.runCommand('tv:set-backgrounded', { displayId, backgrounded: true })
    expect(await fetchRoom(host)).toMatchObject({
      playback: 'paused',
      pauseReason: 'displayBackgrounded'
    })
    await host.runCommand('tv:set-backgrounded', { displayId, backgrounded: false })
    expect(await fetchRoom(host)).toMatchObject({ playback: 'playing', pauseReason: null })
  })

  test('pauses nothing when it is secondary', async () => {
    const { host, secondary } = await createPlayingRoom({ kind: 'in-app' })
    await host.runCommand('tv:set-backgrounded', {
      displayId: secondary.display.id,
      backgrounded: true
    })
    expect((await fetchRoom(host)).playback).toBe('playing')
  })
})
