import { noop } from 'es-toolkit'
import { accountRoutes, type Session } from '../../shared/protocol/accounts'
import { sendApiRequest } from '../connection/api-client'
import type { ClientPlatform } from '../platform'
import { readPreference, writePreference } from '../preferences'

export async function readStoredSession(platform: ClientPlatform): Promise<Session | null> {
  const { serverUrl, tokenStorage, preferenceStorage } = platform
  const token = await tokenStorage.readToken().catch(() => null)
  if (token === null) return null
  const user = await readPreference(preferenceStorage, 'user')
  if (user) return { token, user }

  // The iOS keychain survives a reinstallation, while the stored user does not.
  const account = await sendApiRequest({ serverUrl, token }, accountRoutes.getAccount, {}).catch(
    () => null
  )
  return account && { token, user: account.user }
}

/** When storage fails, the session still lasts until the app closes. */
export async function writeStoredSession(
  platform: ClientPlatform,
  { token, user }: Session
): Promise<void> {
  await writePreference(platform.preferenceStorage, 'user', user)
  await platform.tokenStorage.writeToken(token).catch(noop)
}

export async function deleteStoredSession(platform: ClientPlatform): Promise<void> {
  await platform.tokenStorage.deleteToken().catch(noop)
  await writePreference(platform.preferenceStorage, 'user', null)
  await writePreference(platform.preferenceStorage, 'recentRooms', null)
}
