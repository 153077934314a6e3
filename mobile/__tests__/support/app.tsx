import { cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { SessionManager } from '../../../src/client/session/session-manager'
import { createFakeBilling } from '../../../test/fakes/fake-billing'
import { startServerProcess, type ServerProcess } from '../../../test/support/server-process'
import { App } from '../../App'
import { createClientPlatform } from '../../src/platform/client-platform'
import { resetDevice } from './device'

configure({ asyncUtilTimeout: 20_000 })

/** The server of the current test file. Importing this module starts it. */
export let server: ServerProcess

beforeAll(async () => {
  server = await startServerProcess()
})
afterAll(() => server.close())

beforeEach(() => {
  // Real sockets update the app at any time, so React schedules its work as it does on a device.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  resetDevice()
  jest.spyOn(console, 'error')
})
afterEach(() => {
  cleanup()
  server.disconnectClients()
  expect(console.error).not.toHaveBeenCalled()
})

/** Starts the app, with `session` in the keychain and as if opened by a link to `path`. */
export async function launchApp({ session, path, services } = {}) {
  const platform = createClientPlatform(server.url)
  if (session) await new SessionManager(platform).startSession(session)
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? server.url + path : null)
  render(<App platform={platform} services={{ billing: createFakeBilling(), ...services }} />)
}

/** Starts the app as `member`, a `UserDriver`, and waits for the Room screen. */
export async function launchInRoom(member, services?) {
  await launchApp({ session: member, path: `/rooms/${member.roomId}`, services })
  await screen.findAllByRole('tab')
}

/** Waits until the control is shown and enabled in `container`, then presses it. */
export async function pressControl(role: string, name: string | RegExp, container = screen) {
  fireEvent.press(await container.findByRole(role, { name, disabled: false }))
}

export function pressButton(name: string | RegExp, container = screen) {
  return pressControl('button', name, container)
}

export function openTab(name: string) {
  return pressControl('tab', name)
}

export async function selectRoomMenuItem(name: string) {
  await pressButton('Room menu')
  await pressButton(name)
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}
