import type { ReactElement } from 'react'
import { useUser } from '../../../../src/client/session/useUser'
import { WelcomeScreen } from '../sign-in/WelcomeScreen'
import { HomeScreen } from './HomeScreen'

export function StartScreen(): ReactElement {
  return useUser() ? <HomeScreen /> : <WelcomeScreen />
}
