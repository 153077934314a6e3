import type { Page } from '@playwright/test'
import { sumBy } from 'es-toolkit'
import { addSongs, expect, FIRST_VIDEO, test } from './fixtures'

const MAX_DOWNLOAD_BYTES = 200_000

/** The page, its scripts, its styles and its fonts, with their compressed sizes. */
async function listDownloads(page: Page) {
  const entries = await page.evaluate(async () => {
    await document.fonts.ready
    return performance.getEntries().map(entry => entry.toJSON())
  })
  return entries.filter(
    entry => entry.entryType === 'navigation' || entry.name.includes('/assets/')
  )
}

for (const { locale, submitLabel, expectedScriptCount } of [
  { locale: 'en', submitLabel: 'Join', expectedScriptCount: 1 },
  { locale: 'vi', submitLabel: 'Tham gia', expectedScriptCount: 2 }
]) {
  test(`a new guest downloads at most 200 kB until the room is usable (${locale})`, async ({
    server,
    host,
    openPage
  }) => {
    await addSongs(host, FIRST_VIDEO)
    await server.pairDisplay(host)
    const page = await openPage(`/join/${host.roomCode}`, { locale })

    await page.getByRole('textbox').fill('Nguyễn Đức Hòa')
    await page.getByRole('button', { name: submitLabel }).click()
    await page.getByRole('navigation').getByRole('button').last().click()
    await expect(page.getByText('Nguyễn Đức Hòa')).toBeVisible()

    const downloads = await listDownloads(page)
    expect(sumBy(downloads, entry => entry.encodedBodySize)).toBeLessThanOrEqual(MAX_DOWNLOAD_BYTES)
    expect(downloads.filter(entry => entry.name.endsWith('.js'))).toHaveLength(expectedScriptCount)
    await expect(page.locator('html')).toHaveAttribute('lang', locale)
  })
}
