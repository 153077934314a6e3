import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { QueueAdder } from '../../../src/client/queue/queue-adder'
import { Store } from '../../../src/client/store'
import { createProtocolError } from '../../../src/shared/protocol/errors'

const SONG = { videoId: 'video' }

function createAdder() {
  const sendRequest = vi.fn().mockResolvedValue({ ok: true, data: { entryIds: ['entry'] } })
  const adder = new QueueAdder({ store: new Store({ roomId: 'room' }), sendRequest })
  const listRequestIds = () => sendRequest.mock.calls.map(([, payload]) => payload.requestId)
  return { adder, sendRequest, listRequestIds }
}

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

test('a tap within 1.5 seconds of an add sends nothing', async () => {
  const { adder, sendRequest } = createAdder()
  await adder.addToQueue(SONG)
  vi.advanceTimersByTime(1499)

  await adder.addToQueue(SONG)

  expect(sendRequest).toHaveBeenCalledOnce()
})

test('a later add of the same song is a new request', async () => {
  const { adder, listRequestIds } = createAdder()
  await adder.addToQueue(SONG)
  vi.advanceTimersByTime(1500)

  await adder.addToQueue(SONG)

  expect(new Set(listRequestIds()).size).toBe(2)
})

test('a retry after a lost acknowledgement repeats the requestId', async () => {
  const { adder, sendRequest, listRequestIds } = createAdder()
  sendRequest.mockResolvedValueOnce({ ok: false, error: createProtocolError('offline') })
  await expect(adder.addToQueue(SONG)).rejects.toThrow('No connection')

  await adder.addToQueue(SONG)

  const [firstRequestId, secondRequestId] = listRequestIds()
  expect(secondRequestId).toBe(firstRequestId)
})

test('close leaves no timer', async () => {
  const { adder } = createAdder()
  await adder.addToQueue(SONG)

  adder.close()

  expect(vi.getTimerCount()).toBe(0)
})
