import type { Page } from '@playwright/test'
import { expectNoAxeViolations } from '../support/web-accessibility'
import { test as base, clickButton, expect } from './fixtures'

const test = base.extend<{ playlistId: string; page: Page }>({
  playlistId: async ({ library }, use) =>
    use(await library.createPlaylist('Favourites', { songCount: 3 })),
  page: async ({ host, playlistId, openPage }, use) =>
    use(await openPage(`/playlists/${playlistId}`, { session: host }))
})

test('dragging a song changes the stored order', async ({ page, library, playlistId }) => {
  await page.getByLabel('Reorder Song 1').dragTo(page.getByLabel('Reorder Song 3'), { steps: 5 })

  await expect
    .poll(() => library.fetchSongTitles(playlistId))
    .toEqual(['Song 2', 'Song 3', 'Song 1'])
})

for (const [actionLabel, expectedTitles] of [
  ['Move down', ['Song 1', 'Song 3', 'Song 2']],
  ['Remove from playlist', ['Song 1', 'Song 3']]
]) {
  test(`the song menu applies "${actionLabel}"`, async ({ page, library, playlistId }) => {
    await clickButton(page, 'Options for Song 2')
    await expectNoAxeViolations(page)
    await clickButton(page, actionLabel)

    await expect.poll(() => library.fetchSongTitles(playlistId)).toEqual(expectedTitles)
    await expect(page.getByText(/^Song \d$/)).toHaveText(expectedTitles)
  })
}

test('one song is added to the room after a page load', async ({ page, host }) => {
  await clickButton(page, 'Options for Song 2')
  await clickButton(page, 'Add to room')

  await expect(page.getByText('Added 1 song')).toBeVisible()
  expect((await host.fetchSnapshot()).entries).toMatchObject([{ title: 'Song 2' }])
})

test('a deleted video shows as unavailable and is skipped', async ({ server, page }) => {
  for (const store of server.app.videoCopyStores) {
    await store.updateVideoCopies([{ videoId: 'song-2', title: '', durationSec: 0, thumbUrl: '' }])
  }
  await page.reload()
  await expect(page.getByRole('listitem').nth(1)).toContainText('Video unavailable')
  await expectNoAxeViolations(page)

  await clickButton(page, 'Add all to room')

  await expect(page.getByText('Added 2 songs. 1 skipped')).toBeVisible()
})
