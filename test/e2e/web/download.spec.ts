import type { Page } from '@playwright/test'
import { sumBy } from 'es-toolkit'
import { addSongs, expect, FIRST_VIDEO, test } from './fixtures'

const MAX_DOWNLOAD_BYTES = 200_000
const SCRIPT_PATTERN = /assets\/(.+)-.{8}\.js$/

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

for (const { locale, submitLabel } of [
  { locale: 'en', submitLabel: 'Join' },
  { locale: 'vi', submitLabel: 'Tham gia' }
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
    const scriptNames = downloads.flatMap(entry => entry.name.match(SCRIPT_PATTERN)?.[1] ?? [])
    expect(new Set(scriptNames)).toEqual(new Set(['index', locale]))
    await expect(page.locator('html')).toHaveAttribute('lang', locale)
  })
}

test('a document is precompressed, varies by language and has a CSP', async ({ server }) => {
  const { headers } = await fetch(`${server.url}/join?source=qr`)
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'gzip',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'cache-control': 'public, max-age=0',
    vary: 'Accept-Encoding, Accept-Language'
  })
})

test('a browser in an unsupported language gets the English page', async ({ openPage }) => {
  const page = await openPage('/join', { locale: 'fr' })
  await expect(page.getByRole('button', { name: 'Join' })).toBeVisible()
})
