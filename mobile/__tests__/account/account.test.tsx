import { screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { getGenericPassword } from 'react-native-keychain'
import { launchApp, pressButton, pressControl, server, typeText } from '../support/app'
import { answerAlert } from '../support/device'

async function openAccount(premium = 'none') {
  const session = await server.createAccountSession('Chi', premium)
  await launchApp({ session, path: '/account' })
  return session
}

async function expectSessionEnded(session) {
  await screen.findByRole('button', { name: 'Email me a link' })
  expect((await server.sendRequest('GET', '/api/account', session)).status).toBe(401)
  expect(await getGenericPassword()).toBe(false)
}

test('a new display name shows on Home', async () => {
  await openAccount()

  await pressButton('Change name')
  await typeText('Display name', ' Phương Thảo ')
  await pressButton('Save')
  await screen.findByText('Name saved')
  await pressButton('Back')

  expect(await screen.findByText('Hi, Phương Thảo')).toBeVisible()
})

test('choosing Vietnamese translates the app', async () => {
  await openAccount()

  await pressControl('radio', 'Tiếng Việt')

  expect(await screen.findByRole('heading', { name: 'Tài khoản' })).toBeVisible()
})

test('the privacy policy opens in the browser', async () => {
  await openAccount()

  await pressControl('link', 'Privacy policy')

  expect(Linking.openURL).toHaveBeenCalledWith(`${server.url}/privacy`)
})

test('Sign out revokes the token', async () => {
  const session = await openAccount()

  await pressButton('Sign out')

  await expectSessionEnded(session)
})

test('Delete account ends the session after confirmation', async () => {
  const session = await openAccount()

  await pressButton('Delete account')
  await answerAlert('Delete')

  await screen.findByText('Account deleted')
  await expectSessionEnded(session)
})

test('Delete account warns a subscriber that the subscription continues', async () => {
  await openAccount('yearly')

  await pressButton('Delete account')

  expect((await answerAlert('Cancel')).message).toMatch(/subscription keeps renewing/)
})
