import type { Page } from '@playwright/test'
import { test as base } from '../support/web-fixtures'
import { RoomPage } from '../support/web-room-page'

export const test = base.extend<{ hostPage: Page }>({
  hostPage: async ({ host, openRoom }, use) => use((await openRoom(host)).page)
})

export function openScreensSheet(hostPage: Page) {
  return new RoomPage(hostPage).openSheet('Screens')
}
