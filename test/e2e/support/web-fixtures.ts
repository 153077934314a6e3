import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test'
import type { Session } from '../../../src/shared/protocol/accounts'
import type { UserDriver } from '../../support/socket-driver'
import { expect, test as base } from './display-fixtures'
import { interceptGoogleRequests } from './display-network'
import { RoomPage } from './web-room-page'

export { expect }

interface PageOptions extends BrowserContextOptions {
  /** A `UserDriver`, or the result of `createAccountSession` or `createGuestSession`. */
  session?: Session
  /** Runs before the page opens. */
  prepareContext?(context: BrowserContext): Promise<unknown>
}

interface WebFixtures {
  /** Opens `path` in a new phone-sized context. */
  openPage(path: string, options?: PageOptions): Promise<Page>
  /** Opens the room of `member`, signed in as that member. */
  openRoom(member: UserDriver, options?: PageOptions): Promise<RoomPage>
}

function createStorageState(origin: string, { token, user }: Session) {
  const localStorage = [
    { name: 'songround.token', value: token },
    { name: 'songround.user', value: JSON.stringify(user) }
  ]
  return { cookies: [], origins: [{ origin, localStorage }] }
}

export const test = base.extend<WebFixtures>({
  openPage: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = []
    const pageErrors: Error[] = []
    await use(async (path, { session, prepareContext, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        reducedMotion: 'reduce',
        storageState: session && createStorageState(server.url, session),
        ...contextOptions
      })
      contexts.push(context)
      await interceptGoogleRequests(context)
      await prepareContext?.(context)
      const page = await context.newPage()
      page.on('pageerror', error => pageErrors.push(error))
      await page.goto(new URL(path, server.url).href)
      return page
    })
    await Promise.all(contexts.map(context => context.close()))
    expect(pageErrors).toEqual([])
  },
  openRoom: ({ openPage }, use) =>
    use(async (member, options) => {
      const page = await openPage(`/rooms/${member.roomId}`, { session: member, ...options })
      await expect(page.getByRole('navigation')).toBeVisible()
      return new RoomPage(page)
    })
})
