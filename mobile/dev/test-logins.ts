import { Alert, DevSettings } from 'react-native'
import type { ClientPlatform } from '../../src/client/platform'
import { SessionManager } from '../../src/client/session/session-manager'
import { sessionSchema, type User } from '../../src/shared/protocol/accounts'

type TestUser = Pick<User, 'displayName' | 'premium'>

const TEST_USERS: TestUser[] = [
  { displayName: 'Free host', premium: 'none' },
  { displayName: 'Premium host', premium: 'lifetime' }
]

async function signInAsTestUser(platform: ClientPlatform, user: TestUser): Promise<void> {
  const response = await fetch(`${platform.serverUrl}/dev/sessions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(user)
  })
  await new SessionManager(platform).startSession(sessionSchema.parse(await response.json()))
  DevSettings.reload()
}

/** Adds one item per test user to React Native's Dev Menu. */
export function addTestLoginMenuItems(platform: ClientPlatform): void {
  for (const user of TEST_USERS) {
    DevSettings.addMenuItem(`Sign in as ${user.displayName}`, () =>
      signInAsTestUser(platform, user).catch(error =>
        Alert.alert(`Test login at ${platform.serverUrl} failed`, String(error))
      )
    )
  }
}
