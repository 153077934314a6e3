import { createInstance } from 'i18next'
import { expect, test } from 'vitest'
import { createDisplayRows } from '../../../src/client/displays/display-rows'
import { en } from '../../../src/shared/i18n/en'

const translate = await createInstance().init({ lng: 'en', resources: { en: { translation: en } } })

function createRows(displayFields, roomFields = {}) {
  const displays = displayFields.map((fields, index) => ({
    id: `display-${index}`,
    kind: 'browser',
    name: null,
    connected: true,
    pairedAt: index,
    ...fields
  }))
  return createDisplayRows(translate, {
    room: { tvDeviceId: 'display-0', ...roomFields },
    displays
  })
}

test.each([
  ['Sound on', {}, {}],
  ['Muted', {}, { tvDeviceId: 'other', autoplayBlocked: true }],
  ['Waiting for a key press', {}, { autoplayBlocked: true }],
  ['Offline', { connected: false }, {}],
  ['In the background', { connected: false, backgrounded: true }, {}]
])('the state "%s"', (expectedLabel, displayFields, roomFields) => {
  expect(createRows([displayFields], roomFields)[0].stateLabel).toBe(expectedLabel)
})

test('equal names are numbered in pairing order', () => {
  const rows = createRows([
    { name: 'LG TV', pairedAt: 2 },
    { name: 'LG TV', pairedAt: 1 }
  ])

  expect(rows).toMatchObject([
    { id: 'display-1', name: 'LG TV' },
    { id: 'display-0', name: 'LG TV (2)' }
  ])
})

test('a display without a name is named by its kind, once', () => {
  expect(createRows([{ kind: 'cast' }])).toMatchObject([{ name: 'Chromecast', kindLabel: null }])
})
