import { screen } from '@testing-library/react-native'
import { pressButton, server, typeText } from './app'
import { openLink } from './device'

/** Submits the visible sign-in form and returns the emailed link. */
export async function requestSignInLink(email: string) {
  await typeText('Email address', email)
  await pressButton('Email me a link')
  await screen.findByText('Check your email')
  const [message] = await server.runCommand('listMail', email)
  return message.signInUrl
}

export async function signInByEmail(email: string) {
  openLink(await requestSignInLink(email))
  await pressButton('Sign in')
}
