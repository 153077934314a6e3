import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication'
import { GoogleSigninButton } from '@react-native-google-signin/google-signin'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { createHash } from 'node:crypto'
import { NativeModules } from 'react-native'
import * as iosModule from '../../src/sign-in/PlatformSignInButton'
import * as androidModule from '../../src/sign-in/PlatformSignInButton.android'
import { launchApp, pressButton, server, typeText } from '../support/app'

jest.mock('@invertase/react-native-apple-authentication', () => {
  require('react-native').NativeModules.RNAppleAuthModule = {
    isSupported: true,
    performRequest: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn()
  }
  return jest.requireActual('@invertase/react-native-apple-authentication')
})
jest.mock('@react-native-google-signin/google-signin', () => {
  require('react-native').NativeModules.RNGoogleSignin = {
    getConstants: () => ({ SIGN_IN_CANCELLED: '12501', BUTTON_SIZE_WIDE: 1 }),
    configure: jest.fn(),
    playServicesAvailable: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn()
  }
  return jest.requireActual('@react-native-google-signin/google-signin')
})

const { RNAppleAuthModule, RNGoogleSignin } = NativeModules

/** The providers draw their buttons natively, so the tree holds no label to query. */
function waitForNativeButton(component) {
  return waitFor(() => expect(screen.UNSAFE_queryAllByType(component).length).toBe(1))
}

async function pressNativeButton(component) {
  await waitForNativeButton(component)
  fireEvent.press(screen.UNSAFE_getByType(component))
}

/** Jest resolves modules as on iOS. */
function selectAndroidModule() {
  jest
    .spyOn(iosModule, 'PlatformSignInButton')
    .mockImplementation(androidModule.PlatformSignInButton)
}

afterEach(() => jest.spyOn(iosModule, 'PlatformSignInButton').mockRestore())

test.each([
  ['Apple', AppleButton],
  ['Google', GoogleSigninButton]
])(
  'the %s button is hidden when the server has no settings for it',
  async (provider, component) => {
    if (provider === 'Google') selectAndroidModule()
    await launchApp()

    // The server's settings arrive before the response to this later request.
    await typeText('Email address', 'an@example.com')
    await pressButton('Email me a link')
    await pressButton('Use another address')

    await screen.findByLabelText('Email address')
    expect(screen.UNSAFE_queryAllByType(component).length).toBe(0)
  }
)

describe('with configured providers', () => {
  beforeAll(() => server.runCommand('configurePlatformServices'))

  test("Sign in with Apple binds the server's nonce and takes the given name", async () => {
    RNAppleAuthModule.performRequest.mockImplementation(async ({ nonce }) => ({
      identityToken: await server.runCommand('signIdentityToken', 'apple', {
        nonce: createHash('sha256').update(nonce).digest('hex')
      }),
      authorizationCode: 'code',
      fullName: { givenName: 'Mai' }
    }))
    await launchApp()

    await pressNativeButton(AppleButton)

    expect(await screen.findByText('Hi, Mai')).toBeVisible()
  })

  test("cancelling Apple's sheet shows no error", async () => {
    RNAppleAuthModule.performRequest.mockRejectedValue({ code: appleAuth.Error.CANCELED })
    await launchApp()

    await pressNativeButton(AppleButton)

    await waitFor(() => expect(RNAppleAuthModule.performRequest).toHaveBeenCalled())
    await waitForNativeButton(AppleButton)
    expect(screen.queryByRole('alert')).toBeNull()
  })

  test("a failure of Apple's sheet points to email sign-in", async () => {
    RNAppleAuthModule.performRequest.mockRejectedValue({ code: appleAuth.Error.FAILED })
    await launchApp()

    await pressNativeButton(AppleButton)

    expect(await screen.findByRole('alert')).toHaveTextContent(/sign in by email/)
  })

  test("Google sign-in requests a token for the server's client id", async () => {
    const idToken = await server.runCommand('signIdentityToken', 'google', { given_name: 'Bảo' })
    RNGoogleSignin.signIn.mockResolvedValue({ idToken })
    selectAndroidModule()
    await launchApp()

    await pressNativeButton(GoogleSigninButton)

    await screen.findByText('Hi, Bảo')
    expect(RNGoogleSignin.configure).toHaveBeenCalledWith({
      webClientId: 'songround.apps.googleusercontent.com'
    })
  })

  test("cancelling Google's picker shows no error", async () => {
    RNGoogleSignin.signIn.mockRejectedValue({ code: '12501' })
    selectAndroidModule()
    await launchApp()

    await pressNativeButton(GoogleSigninButton)

    await waitFor(() => expect(RNGoogleSignin.signIn).toHaveBeenCalled())
    await waitForNativeButton(GoogleSigninButton)
    expect(screen.queryByRole('alert')).toBeNull()
  })
})
