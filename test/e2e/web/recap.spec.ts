import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import { expect, finishSong, FIRST_VIDEO, test } from './fixtures'

test('End night shows the recap to every member', async ({ server, host, guest, openRoom }) => {
  await host.runCommand('room:configure', { scoringOn: true })
  const entryId = await guest.addSong(FIRST_VIDEO.videoId)
  await finishSong(server, await server.pairDisplay(host))
  await host.runCommand('rating:submit', { entryId, stars: 4 })
  await server.advanceClock(PHASE_DURATIONS_MS.rating)
  const guestRoom = await openRoom(guest)
  const hostRoom = await openRoom(host)

  await hostRoom.openSheet('Host settings')
  await hostRoom.getButton('End night').click()
  await hostRoom.answerConfirmation('End night')

  const expectedValues = ['1', '4 min', 'An', FIRST_VIDEO.title, 'An · 80 points']
  await expect(hostRoom.page.getByRole('definition')).toHaveText(expectedValues)
  await expect(guestRoom.page.getByRole('definition')).toHaveText(expectedValues)
})

test('an ended room among the recent rooms opens its recap', async ({ host, guest, openPage }) => {
  await host.runCommand('room:end')
  const page = await openPage('/', { session: guest })

  await page.getByRole('link', { name: 'Friday Recap' }).click()

  await expect(page.getByText('No song was sung to the end')).toBeVisible()
})

test('a recap leads a signed-out visitor to sign-in', async ({ host, openPage }) => {
  await host.runCommand('room:end')
  const recapPath = `/rooms/${host.roomId}/recap`
  const page = await openPage(recapPath)

  await page.getByRole('link', { name: 'Sign in' }).click()

  await expect(page).toHaveURL(url => url.searchParams.get('returnPath') === recapPath)
})

test('a recap offers a non-member Home instead of Retry', async ({ server, host, openPage }) => {
  await host.runCommand('room:end')
  const session = await server.createGuestSession('Binh')

  const page = await openPage(`/rooms/${host.roomId}/recap`, { session })

  await expect(page.getByText('You are not in this room')).toBeVisible()
  await expect(page.getByRole('link', { name: 'Home' })).toHaveAttribute('href', '/')
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden()
})
