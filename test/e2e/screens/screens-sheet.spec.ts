import { expect, FIRST_VIDEO, waitForRoom } from '../support/display-fixtures'
import { DisplayPage } from '../support/display-page'
import { expectNoAxeViolations } from '../support/web-accessibility'
import { openScreensSheet, test } from './screens-fixtures'

const STAGE_WINDOW_OPTION = { name: /^Play on this screen/ }

async function openStageWindow(hostPage) {
  const sheet = await openScreensSheet(hostPage)
  const popupOpened = hostPage.waitForEvent('popup')
  await sheet.getByRole('button', STAGE_WINDOW_OPTION).click()
  await expect(sheet.getByText('Drag the new window to your TV')).toBeVisible()
  return { sheet, stage: new DisplayPage(await popupOpened) }
}

test('"Play on this screen" opens a paired Stage window that plays the queue', async ({
  server,
  host,
  hostPage
}) => {
  await host.addSong(FIRST_VIDEO.videoId)

  const { stage } = await openStageWindow(hostPage)

  await stage.skipCountdown(server)
  await stage.player.waitUntilPlaying({ videoId: FIRST_VIDEO.videoId, isMuted: false })
  expect(stage.page.url()).toBe(`${server.url}/tv?embedded=1&lang=en`)
})

test('a reopened Stage window is the same display', async ({ host, hostPage }) => {
  const { sheet, stage } = await openStageWindow(hostPage)
  await stage.page.close()
  await expect(sheet.getByText('Offline')).toBeVisible()

  await sheet.getByRole('button', STAGE_WINDOW_OPTION).click()

  await expect(sheet.getByText('Sound on')).toBeVisible()
  expect((await host.fetchSnapshot()).displays).toHaveLength(1)
})

test('a blocked pop-up is explained', async ({ hostPage }) => {
  await hostPage.evaluate(() => void (window.open = () => null))
  const sheet = await openScreensSheet(hostPage)

  await sheet.getByRole('button', STAGE_WINDOW_OPTION).click()

  await expect(sheet.getByText('Your browser blocked the window. Allow pop-ups')).toBeVisible()
})

test('"Play sound here" makes that display the primary', async ({ server, host, hostPage }) => {
  await server.pairDisplay(host, { name: 'Samsung TV' })
  const tablet = await server.pairDisplay(host, { kind: 'in-app', name: 'iPad' })
  const sheet = await openScreensSheet(hostPage)
  const tabletRow = sheet.getByRole('listitem').filter({ hasText: 'iPad' })

  await tabletRow.getByRole('button', { name: 'Play sound here' }).click()

  await expect(tabletRow).toContainText('Sound on')
  await waitForRoom(host, { tvDeviceId: tablet.display.id })
})

test('Disconnect unpairs the display after a confirmation', async ({ server, host, hostPage }) => {
  await server.pairDisplay(host, { name: 'Samsung TV' })
  const sheet = await openScreensSheet(hostPage)

  await sheet.getByRole('button', { name: 'Disconnect' }).click()
  await hostPage
    .getByRole('alertdialog', { name: 'Disconnect Samsung TV?' })
    .getByRole('button', { name: 'Disconnect' })
    .click()

  await expect(sheet.getByText('No screen yet')).toBeVisible()
})

test('without CAST_APP_ID it offers mirroring and no Cast button', async ({ hostPage }) => {
  const sheet = await openScreensSheet(hostPage)

  await sheet.getByText('Mirror this device').click()

  await expect(sheet.getByText('Open Screen Mirroring')).toBeVisible()
  await expect(sheet.getByText('Cast', { exact: true })).toBeHidden()
})

test('the sheet has no axe violations', async ({ server, host, hostPage }) => {
  await server.pairDisplay(host, { name: 'Samsung TV' })
  await server.pairDisplay(host, { kind: 'in-app' })
  const offlineDisplay = await server.pairDisplay(host, { kind: 'cast' })
  offlineDisplay.disconnect()
  const sheet = await openScreensSheet(hostPage)
  await sheet.getByText('Mirror this device').click()
  await expect(sheet.getByText('Offline')).toBeVisible()

  await expectNoAxeViolations(hostPage)
})
