import { clickButton, expect, test } from '../playlists/fixtures'
import { expectNoAxeViolations } from '../support/web-accessibility'

test('a new display name reaches the room', async ({ host, openPage }) => {
  const page = await openPage('/account', { session: host })

  await clickButton(page, 'Change name')
  await page.getByLabel('Display name').fill(' Phương Thảo ')
  await clickButton(page, 'Save')

  await expect(page.getByText('Name saved')).toBeVisible()
  await expectNoAxeViolations(page)
  expect((await host.fetchSnapshot()).members).toMatchObject([{ name: 'Phương Thảo' }])
})

test('the chosen language survives a reload', async ({ openPage }) => {
  const page = await openPage('/account')

  await clickButton(page, 'Tiếng Việt')
  await page.reload()

  await expect(page.getByRole('heading', { name: 'Tài khoản' })).toBeVisible()
})

test('Sign out revokes the token and closes its sockets', async ({ server, host, openPage }) => {
  const page = await openPage('/account', { session: host })

  await clickButton(page, 'Sign out')

  await expect(page.getByText('Ready to sing?')).toBeVisible()
  expect((await server.sendRequest('GET', '/api/account', host)).status).toBe(401)
  await expect.poll(() => host.socket.connected).toBe(false)
})

test('Delete account ends the rooms that the user hosts', async ({ host, guest, openPage }) => {
  const page = await openPage('/account', { session: host })

  await clickButton(page, 'Delete account')
  await clickButton(page, 'Delete')

  await expect(page.getByText('Account deleted')).toBeVisible()
  expect((await guest.fetchSnapshot()).room.state).toBe('ended')
})

test('Upgrade shows both tiers and points to the phone app', async ({ host, openPage }) => {
  const page = await openPage('/upgrade', { session: host })

  await expect(page.getByRole('row', { name: 'Songs in a playlist 20 150' })).toBeVisible()
  await expect(
    page.getByText(/bought in the Songround phone app\. It follows your account/)
  ).toBeVisible()
  await expectNoAxeViolations(page)
})

for (const { locale, privacyHeading, termsText } of [
  {
    locale: 'en-US',
    privacyHeading: 'What we store',
    termsText: 'agree to be bound by the YouTube Terms'
  },
  {
    locale: 'vi-VN',
    privacyHeading: 'Dữ liệu chúng tôi lưu',
    termsText: 'đồng ý chịu sự ràng buộc'
  }
]) {
  test(`the ${locale} privacy policy names YouTube API Services and links Google's`, async ({
    openPage
  }) => {
    const page = await openPage('/privacy', { locale })

    await expect(page.getByRole('heading', { name: privacyHeading })).toBeVisible()
    await expect(page.getByText('YouTube API Services')).toBeVisible()
    await expect(page.locator('a[href="https://www.google.com/policies/privacy"]')).toBeVisible()
    await expectNoAxeViolations(page)
  })

  test(`the ${locale} terms bind the user to YouTube's terms`, async ({ openPage }) => {
    const page = await openPage('/terms', { locale })

    await expect(page.getByText(termsText)).toBeVisible()
    await expect(page.locator('a[href="https://www.youtube.com/t/terms"]')).toBeVisible()
    await expectNoAxeViolations(page)
  })
}
