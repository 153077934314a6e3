import { expect, test, type Browser } from '@playwright/test'
import { PHASE_DURATIONS_MS } from '../../../src/shared/limits'
import { openDisplayPage } from '../support/display-page'
import { RoomPage } from '../support/web-room-page'
import { deployRelease } from './deploy-release'

const HOST_VIDEO = { videoId: 'hostVideo01', title: 'Paper Lanterns (Karaoke)' }
const GUEST_VIDEO = { videoId: 'guestVideo1', title: 'Đêm Trăng Bên Sông (Karaoke)' }

let release: Awaited<ReturnType<typeof deployRelease>>

test.beforeAll(async () => {
  test.slow()
  release = await deployRelease([HOST_VIDEO, GUEST_VIDEO])
})

test.afterAll(() => release.close())

async function openWebClient(browser: Browser, path: string) {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } })
  await page.goto(release.server.url + path)
  return new RoomPage(page)
}

test('a copy with only the build and production dependencies serves a night', async ({
  browser,
  context
}) => {
  test.slow()
  const host = await openWebClient(browser, '/sign-in')
  const tv = await openDisplayPage(context, `${release.server.url}/tv`)

  await test.step('the host signs in by email', async () => {
    await host.page.getByLabel('Email address').fill('mai@example.com')
    await host.page.getByLabel('Your name').fill('Mai')
    await host.getButton('Email me a link').click()
    await expect(host.page.getByText('Check your email')).toBeVisible()
    await host.page.goto(release.smtpServer.messages[0].text.match(/http\S+/)[0])
    await host.getButton('Sign in').click()
  })

  const guest = await test.step('the host creates a room and a guest joins', async () => {
    await host.page.getByRole('link', { name: 'Create room' }).click()
    await host.page.getByLabel('Room name').fill('Friday')
    await host.getButton('Create room').click()
    const roomCode = await host.page.getByLabel('Room code').innerText()
    await host.getButton('Close').click()
    const client = await openWebClient(browser, `/join/${roomCode}`)
    await client.page.getByLabel('Your name').fill('An')
    await client.getButton('Join').click()
    return client
  })

  await test.step('both queue a song from the imported catalogue', async () => {
    await host.addSong(HOST_VIDEO.title)
    await expect(guest.queuedRows).toHaveCount(1)
    await guest.addSong(GUEST_VIDEO.title)
  })

  await test.step('the paired TV announces and plays the first song', async () => {
    await host.page.goto(`${release.server.url}/pair/${await tv.readPairCode()}`)
    await host.getButton('Connect TV').click()
    await expect(tv.heading).toHaveText(`Up next: Mai – ${HOST_VIDEO.title}`)
    await expect(tv.page.getByRole('timer')).toBeHidden({ timeout: 3 * PHASE_DURATIONS_MS.upNext })
    await tv.player.waitUntilPlaying({ videoId: HOST_VIDEO.videoId })
  })

  await test.step('the guest pauses and resumes', async () => {
    await guest.getButton('Pause').click()
    await tv.player.waitUntilPaused()
    await guest.getButton('Play').click()
  })

  await test.step('the TV announces the second song by itself', async () => {
    await tv.player.finishVideo()
    await expect(tv.heading).toHaveText(`Up next: An – ${GUEST_VIDEO.title}`)
  })
  await Promise.all([host.page.close(), guest.page.close()])
})
