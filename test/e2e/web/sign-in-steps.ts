import { randomUUID } from 'node:crypto'
import { expect, type Page } from '@playwright/test'
import type { TestServer } from '../../support/test-server'

/** Submits the open sign-in form for a new account named Mai, and returns the emailed link. */
export async function requestSignInLink(server: TestServer, page: Page) {
  const email = `${randomUUID()}@example.com`
  await page.getByLabel('Email address').fill(email)
  await page.getByLabel('Your name').fill('Mai')
  await page.getByRole('button', { name: 'Email me a link' }).click()
  await expect(page.getByText(`We sent a link to ${email}`)).toBeVisible()
  return server.app.mailInbox.listMessages(email)[0].signInUrl
}

export async function confirmSignInLink(page: Page, signInUrl: string) {
  await page.goto(signInUrl)
  await page.getByRole('button', { name: 'Sign in' }).click()
}
