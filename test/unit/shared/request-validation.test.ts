import { expect, test } from 'vitest'
import { requestSchemas } from '../../../src/shared/protocol/events'
import { validateInput } from '../../../src/shared/protocol/validation'

test.each([
  ['queue:add', 'requestId', { roomId: 'room', videoId: 'video' }],
  ['queue:add', 'roomId', { requestId: 'request', playlistId: 'playlist' }],
  ['queue:add', 'videoId', { roomId: 'room', requestId: 'request' }],
  [
    'queue:add',
    'singerName',
    { roomId: 'room', requestId: 'request', playlistId: 'playlist', singerName: 5 }
  ],
  ['queue:add', 'payload', null],
  ['entry:reorder', 'entryId', { roomId: 'room', beforeEntryId: null }],
  ['playback:command', 'action', { roomId: 'room', action: 'stop' }]
])('an invalid %s is refused with the field name %s', (eventName, field, payload) => {
  expect(validateInput(requestSchemas[eventName], payload)).toMatchObject({
    error: { code: 'invalidRequest', params: { field } }
  })
})
