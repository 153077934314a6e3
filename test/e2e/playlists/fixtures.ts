import type { Page } from '@playwright/test'
import { LibraryDriver, SONGS } from '../../support/library-driver'
import type { UserDriver } from '../../support/socket-driver'
import { test as base } from '../web/fixtures'

export { expect } from '../support/web-fixtures'

/** `host` is a free user in their own room, and `library` holds their playlists. */
export const test = base.extend<{ host: UserDriver; library: LibraryDriver }>({
  host: async ({ server }, use) => {
    server.app.fakeVideoSearch.addVideos(SONGS)
    await use(await server.createRoom({ hostName: 'Chi' }))
  },
  library: ({ server, host }, use) => use(new LibraryDriver(server, host))
})

export function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click()
}
