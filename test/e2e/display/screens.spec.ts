import { RECAP_DURATION_MS } from '../../../src/display/session/display-session'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import { expect, FIRST_VIDEO, QUEUE_EMPTY_TEXT, test } from './fixtures'

test('Queue empty shows the join code, the members and the pending count', async ({
  openPairedDisplay,
  server,
  host
}) => {
  const tv = await openPairedDisplay()
  await host.runCommand('room:configure', { requireApproval: true })
  await server.joinAsGuest(host.roomCode, 'An')
  const secondGuest = await server.joinAsGuest(host.roomCode, 'An')
  await secondGuest.addSong(FIRST_VIDEO.videoId)

  await expect(tv.heading).toHaveText(QUEUE_EMPTY_TEXT)
  await expect(tv.page.getByRole('listitem')).toHaveText(['Host', 'An', 'An (2)'])
  await expect(tv.page.getByText('1 waiting for approval')).toBeVisible()
  await expect(tv.page.getByLabel('Room code')).toHaveText(host.roomCode)
  expect(await tv.scanQrCode()).toBe(`${server.url}/join/${host.roomCode}`)
})

test('Up next lists the next three singers in rotation order, beside the join code', async ({
  openPairedDisplay,
  server,
  host
}) => {
  await host.runCommand('room:configure', { rotation: true })
  const binh = await server.joinAsGuest(host.roomCode, 'Bình')
  const chi = await server.joinAsGuest(host.roomCode, 'Chi')
  for (const singer of [host, host, host, binh, chi]) await singer.addSong(FIRST_VIDEO.videoId)

  const tv = await openPairedDisplay()
  await binh.controlPlayback('pause')

  await expect(tv.page.getByText('Paused by Bình')).toBeVisible()
  await expect(tv.page.getByRole('listitem')).toHaveText([/^Bình/, /^Chi/, /^Host/])
  expect(await tv.scanQrCode()).toBe(`${server.url}/join/${host.roomCode}`)
})

test('counts the ratings and then shows the score', async ({
  openPlayingDisplay,
  server,
  host
}) => {
  await host.runCommand('room:configure', { scoringOn: true })
  const tv = await openPlayingDisplay()
  const entryId = (await host.fetchSnapshot()).room.currentEntryId
  await tv.player.finishVideo()
  await expect(tv.heading).toHaveText('Rate Host')

  for (const stars of [4, 5]) {
    const guest = await server.joinAsGuest(host.roomCode)
    await guest.runCommand('rating:submit', { entryId, stars })
  }
  await expect(tv.page.getByText('Ratings so far: 2')).toBeVisible()
  await server.advanceClock(PHASE_DURATIONS_MS.rating)

  await expect(tv.page.getByLabel('Score')).toHaveText('90')
  await expect(tv.page.getByRole('img', { name: 'Stars: 4.5/5' })).toBeVisible()
})

test('shows the recap and then returns to a pair code', async ({
  openPlayingDisplay,
  context,
  host
}) => {
  await context.clock.install()
  const tv = await openPlayingDisplay({ context })
  await tv.player.finishVideo()
  await expect(tv.heading).toContainText('Up next')

  await host.runCommand('room:end')
  await expect(tv.page.getByRole('definition')).toHaveText(['1', '4 min', 'Host'])
  await context.clock.fastForward(RECAP_DURATION_MS)

  await expect(tv.heading).toHaveText('Bring the party to this screen')
})

test('markup in a name or a title stays text', async ({ openPairedDisplay, server, host }) => {
  const title = '<img src=x onerror=alert(1)> &amp; {{name}} $&'
  server.app.fakeVideoSearch.addVideos([{ videoId: 'markupVideo', title, durationSec: 200 }])
  await host.addSong('markupVideo', '<b>An</b>')

  const tv = await openPairedDisplay()

  await expect(tv.heading).toHaveText(`Up next: <b>An</b> – ${title}`)
})

test('a right-to-left name and a bidirectional override reorder no other text', async ({
  openPairedDisplay,
  server,
  host
}) => {
  const title = '\u202eSong'
  server.app.fakeVideoSearch.addVideos([{ videoId: 'reversedVid', title, durationSec: 200 }])
  await host.addSong('reversedVid', 'سارة')

  const tv = await openPairedDisplay()

  await expect(tv.heading.getByText('سارة')).toHaveCSS('unicode-bidi', 'isolate')
  await expect(tv.heading.getByText('Song')).toHaveCSS('unicode-bidi', 'isolate')
  await expect(tv.heading).toHaveCSS('direction', 'ltr')
})

test('follows a Vietnamese browser', async ({ openPairedDisplay }) => {
  const tv = await openPairedDisplay({ contextOptions: { locale: 'vi-VN' } })

  await expect(tv.heading).toHaveText('Hàng chờ trống – hãy thêm bài từ điện thoại')
  await expect(tv.page.locator('html')).toHaveAttribute('lang', 'vi')
})

test('the lang parameter overrides the language of the browser', async ({ openDisplay }) => {
  const tv = await openDisplay({ path: '/tv?lang=vi' })

  await expect(tv.heading).toHaveText('Cùng hát trên màn hình này')
})
