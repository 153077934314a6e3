import { screen, waitFor } from '@testing-library/react-native'
import { DevSettings, NativeModules } from 'react-native'
import { getGenericPassword } from 'react-native-keychain'
import QRCode from 'react-native-qrcode-svg'
import Share from 'react-native-share'
import { addTestLoginMenuItems } from '../dev/test-logins'
import { createClientPlatform } from '../src/platform/client-platform'
import { launchApp, openTab, pressButton, pressControl, server, typeText } from './support/app'
import { answerAlert, openLink, setDeviceLanguage } from './support/device'
import { createParty, findRow } from './support/room'
import { requestSignInLink, signInByEmail } from './support/sign-in'

describe('Sign-in', () => {
  test('the emailed link signs in and stores the token in the keychain', async () => {
    await launchApp()
    await typeText('Your name (optional)', 'Mai')
    await signInByEmail('mai@example.com')

    expect(await screen.findByText('Hi, Mai')).toBeVisible()
    const { password: token } = await getGenericPassword()
    expect(await server.fetchJson('GET', '/api/rooms', { token })).toEqual({ rooms: [] })
  })

  test('opening the link does not consume it', async () => {
    await launchApp()
    const { pathname } = new URL(await requestSignInLink('unspent@example.com'))
    openLink(`songround:/${pathname}`)
    await screen.findByText('Finish signing in')
    screen.unmount()

    await launchApp({ path: pathname })
    await pressButton('Sign in')
    expect(await screen.findByText(/^Hi, /)).toBeVisible()
  })

  test('an expired link offers a new one', async () => {
    await launchApp()
    openLink(await requestSignInLink('late@example.com'))
    await server.advanceClock(16 * 60_000)
    await pressButton('Sign in')

    expect(await screen.findByText(/link has expired or was already used/)).toBeVisible()
    await pressButton('Get a new link')
    expect(await screen.findByLabelText('Email address')).toBeVisible()
  })

  test('an invalid address shows its error beside the field', async () => {
    await launchApp()
    await typeText('Email address', 'mai.example.com')
    await pressButton('Email me a link')
    expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter an email address/)
  })

  test('a guest who wants to host signs in and returns to Create room', async () => {
    await launchApp({ session: await server.createGuestSession() })
    await pressButton('Create room')
    await pressButton('Sign in')
    await signInByEmail('guest@example.com')
    expect(await screen.findByLabelText('Room name')).toBeVisible()
  })

  test('a test login in the Dev Menu signs in after the reload', async () => {
    // The Jest preset's mock of this native module lacks the event methods.
    Object.assign(NativeModules.DevSettings, { addListener: jest.fn(), removeListeners: jest.fn() })
    const menuHandlers = new Map()
    jest
      .spyOn(DevSettings, 'addMenuItem')
      .mockImplementation((title, handler) => menuHandlers.set(title, handler))
    jest.spyOn(DevSettings, 'reload').mockImplementation(() => launchApp())
    addTestLoginMenuItems(createClientPlatform(server.url))
    await menuHandlers.get('Sign in as Premium host')()
    expect(await screen.findByText('Hi, Premium host')).toBeVisible()
  })

  test('the app follows the language of the device', async () => {
    setDeviceLanguage('vi-VN')
    await launchApp()
    expect(await screen.findByLabelText('Địa chỉ email')).toBeVisible()
  })
})

describe('Home', () => {
  test('a Premium user has the badge', async () => {
    await launchApp({ session: await server.createAccountSession('Mai', 'yearly') })
    expect(await screen.findByText('Premium')).toBeVisible()
  })

  test('a recent room opens the room', async () => {
    const { guest } = await createParty()
    await launchApp({ session: guest })
    await pressButton('Friday')
    expect(await screen.findByText('No songs yet. Find one to sing.')).toBeVisible()
  })

  test('an ended recent room opens its recap', async () => {
    const { host, guest } = await createParty()
    await host.runCommand('room:end')
    await launchApp({ session: guest })
    await pressButton('Friday')
    expect(await screen.findByText('No song was sung to the end this time.')).toBeVisible()
  })
})

describe('Create room', () => {
  async function openCreateRoom() {
    const session = await server.createAccountSession('Mai')
    await launchApp({ session })
    await pressButton('Create room')
    await typeText('Room name', 'Friday')
    return session
  }

  async function submitRoom({ token }) {
    await pressButton('Create room')
    await screen.findByLabelText('QR code to join the room')
    return (await server.fetchJson('GET', '/api/rooms', { token })).rooms[0]
  }

  test('acceptance check 1: creating "Friday" shows its code, its QR code and the host', async () => {
    const { code } = await submitRoom(await openCreateRoom())

    expect(screen.getByText(/^[A-Z2-9]{6}$/)).toHaveTextContent(code)
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(`${server.url}/join/${code}`)
    await pressButton('Close')
    expect(screen.getByRole('heading', { name: 'Friday' })).toBeVisible()
    await openTab('Members')
    expect((await findRow('Mai')).getByText('Host')).toBeVisible()
  })

  test('the chosen rules and password apply to the room', async () => {
    const session = await openCreateRoom()
    for (const name of [
      'Require approval',
      'Per-person limit',
      'Rotate singers',
      'Require password'
    ]) {
      await pressControl('switch', name)
    }
    await pressButton('Increase limit')
    await typeText('Room password', 'sing4')
    const { code } = await submitRoom(session)

    const guest = await server.joinAsGuest(code, 'An', 'sing4')
    expect((await guest.fetchSnapshot()).room).toMatchObject({
      requireApproval: true,
      perPersonLimit: 4,
      rotation: true,
      hasPassword: true
    })
  })

  test('Back asks before it discards the typed name', async () => {
    await openCreateRoom()
    await pressButton('Back')
    await answerAlert('Cancel')
    expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Friday')
    await pressButton('Back')
    await answerAlert('Discard')
    expect(await screen.findByText('Hi, Mai')).toBeVisible()
  })

  test('Share invite opens the share sheet with the link', async () => {
    const { code } = await submitRoom(await openCreateRoom())
    await pressButton('Share invite')
    const message = expect.stringContaining(`${server.url}/join/${code}`)
    await waitFor(() =>
      expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ message }))
    )
  })
})
