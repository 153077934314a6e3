import { RoomPage } from '../support/web-room-page'
import { addSongs, expect, FIRST_VIDEO, test } from './fixtures'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import { confirmSignInLink, requestSignInLink } from './sign-in-steps'

async function submitPairCode(page, text) {
  await page.getByLabel('Pair code').fill(text)
  await page.getByRole('button', { name: 'Find TV' }).click()
}

test('a pair link leads through sign-in and Create room back to the confirmation', async ({
  server,
  openPage
}) => {
  const tv = await server.connectDisplay()
  const page = await openPage(`/pair/${tv.pairCode}`)
  const room = new RoomPage(page)

  await room.getButton('Sign in').click()
  await confirmSignInLink(page, await requestSignInLink(server, page))
  await room.getButton('Create room').click()
  await page.getByLabel('Room name').fill('Friday')
  await room.getButton('Create room').click()
  await expect(page.getByText('Connect “TV browser” to “Friday”?')).toBeVisible()
  await room.getButton('Connect TV').click()

  await expect(room.header.getByRole('status')).toHaveText('TV connected')
})

test('opening a pair link does not pair', async ({ server, host, openPage }) => {
  const tv = await server.connectDisplay()

  const page = await openPage(`/pair/${tv.pairCode}`, { session: host })

  await expect(page.getByRole('button', { name: 'Connect TV' })).toBeVisible()
  expect((await host.fetchSnapshot()).displays).toEqual([])
})

test('the host pairs from the room with a typed code', async ({ server, host, openRoom }) => {
  const tv = await server.connectDisplay()
  const room = await openRoom(host)

  await room.page.getByRole('link', { name: 'Pair TV' }).click()
  await submitPairCode(room.page, tv.pairCode.toLowerCase().replace(/^..../, '$&-'))
  await room.getButton('Connect TV').click()

  await expect(room.header.getByRole('status')).toHaveText('TV connected')
})

test('a host of two rooms chooses the one to connect', async ({ server, host, openPage }) => {
  await server.fetchJson('POST', '/api/rooms', { token: host.token, body: { name: 'Saturday' } })
  const tv = await server.connectDisplay()
  const page = await openPage(`/pair/${tv.pairCode}`, { session: host })

  await page.getByRole('radio', { name: 'Friday' }).check()
  await page.getByRole('button', { name: 'Connect TV' }).click()

  await expect(page).toHaveURL(`/rooms/${host.roomId}`)
})

test('each mistaken code has its own message', async ({ host, openPage }) => {
  const page = await openPage('/pair', { session: host })
  const mistakes = [
    ['ABC', 'Enter the 8-character code'],
    ['ZZZZ ZZZZ', 'No TV shows this code'],
    [host.roomCode, 'That code joins a room']
  ]

  for (const [code, expectedMessage] of mistakes) {
    await submitPairCode(page, code)
    await expect(page.getByText(expectedMessage)).toBeVisible()
  }
})

test('too many wrong codes name the limit', async ({ host, openPage }) => {
  for (let attempt = 0; attempt < 10; attempt++)
    await host.sendRequest('tv:pair', { pairCode: 'ZZZZZZZZ' })

  const page = await openPage('/pair/ZZZZZZZZ', { session: host })

  await expect(page.getByText('Too many attempts (limit 10)')).toBeVisible()
})

test('a code that another host used first returns to code entry', async ({
  server,
  host,
  openPage
}) => {
  const { pairCode } = await server.connectDisplay()
  const room = new RoomPage(await openPage(`/pair/${pairCode}`, { session: host }))
  await expect(room.getButton('Connect TV')).toBeVisible()
  await (await server.createRoom()).runCommand('tv:pair', { pairCode })

  await room.getButton('Connect TV').click()

  await expect(room.page.getByText('expired or was already used')).toBeVisible()
  await expect(room.page.getByLabel('Pair code')).toBeEditable()
})

test('a guest who enters a pair code on Join learns that only the host connects a TV', async ({
  server,
  guest,
  openPage
}) => {
  const tv = await server.connectDisplay()
  const page = await openPage('/join', { session: guest })

  await page.getByLabel('Room code').fill(tv.pairCode)
  await page.getByRole('button', { name: 'Join' }).click()
  await page.getByRole('button', { name: 'Pair TV' }).click()

  await expect(page.getByText('Only the host can connect a TV')).toBeVisible()
})

test('a guest sees each state of the TV', async ({ server, host, guest, openRoom }) => {
  await addSongs(guest, FIRST_VIDEO)
  const room = await openRoom(guest)
  const tvStatus = room.header.getByRole('status')
  await expect(tvStatus).toHaveText('No TV connected')
  await expect(room.page.getByRole('link', { name: 'Pair TV' })).toBeHidden()

  const tv = await server.pairDisplay(host)
  await expect(tvStatus).toHaveText('TV connected')
  await server.advanceClock(PHASE_DURATIONS_MS.upNext)
  await tv.reportPlayback('blocked')
  await expect(tvStatus).toHaveText('Press OK on the remote')
  tv.disconnect()
  await expect(tvStatus).toHaveText('TV offline')
})
