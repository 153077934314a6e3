import { isEqual, noop } from 'es-toolkit'
import type * as z from 'zod/mini'
import { accountRoutes, type Session, type User } from '../../shared/protocol/accounts'
import { hasErrorCode } from '../../shared/protocol/errors'
import type { Route } from '../../shared/protocol/route'
import { sendApiRequest } from '../connection/api-client'
import type { ClientPlatform } from '../platform'
import { readPreference, writePreference } from '../preferences'
import { Store } from '../store'

/** Owns the session and its stored copy. A storage failure leaves a session that lasts until exit. */
export class SessionManager {
  readonly store = new Store<{ session: Session | null }>({ session: null })

  constructor(private readonly platform: ClientPlatform) {}

  getSession(): Session | null {
    return this.store.getState().session
  }

  /** Sends the request with the session's token, and drops a token that the server refuses. */
  async sendRequest<Definition extends Route>(
    route: Definition,
    input: z.input<Definition['input']>
  ): Promise<z.output<Definition['output']>> {
    const token = this.getSession()?.token
    try {
      return await sendApiRequest({ serverUrl: this.platform.serverUrl, token }, route, input)
    } catch (error) {
      if (token && hasErrorCode(error, 'unauthorized')) await this.handleRefusedToken(token)
      throw error
    }
  }

  /** Adopts the stored session, which another browser tab may have replaced. Works offline. */
  async restoreSession(): Promise<void> {
    const { serverUrl, tokenStorage, preferenceStorage } = this.platform
    const previousToken = this.getSession()?.token
    const token = await tokenStorage.readToken().catch(() => null)
    if (token === null || token === previousToken) return

    // The iOS keychain survives a reinstallation, while the stored user does not.
    const user =
      (await readPreference(preferenceStorage, 'user')) ??
      (await sendApiRequest({ serverUrl, token }, accountRoutes.getAccount, {}).catch(() => null))
        ?.user
    if (user && this.getSession()?.token === previousToken) {
      this.store.updateState({ session: { token, user } })
    }
  }

  async startSession({ token, user }: Session): Promise<void> {
    await writePreference(this.platform.preferenceStorage, 'user', user)
    await this.platform.tokenStorage.writeToken(token).catch(noop)
    this.store.updateState({ session: { token, user } })
  }

  /** Forgets the session on this device; it does not revoke the token. */
  async clearSession(): Promise<void> {
    await this.platform.tokenStorage.deleteToken().catch(noop)
    await writePreference(this.platform.preferenceStorage, 'user', null)
    await writePreference(this.platform.preferenceStorage, 'recentRooms', null)
    this.store.updateState({ session: null })
  }

  /** Stores a newer copy of the session's user, such as after a rename or a purchase. */
  async updateUser(user: User): Promise<void> {
    const session = this.getSession()
    if (session?.user.id !== user.id || isEqual(session.user, user)) return
    this.store.updateState({ session: { token: session.token, user } })
    await writePreference(this.platform.preferenceStorage, 'user', user)
  }

  /** Fetches the user's current name and tier. On failure the stored copy stays. */
  async refreshUser(): Promise<void> {
    if (!this.getSession()) return
    const account = await this.sendRequest(accountRoutes.getAccount, {}).catch(() => null)
    if (account) await this.updateUser(account.user)
  }

  /** A guest's token is revoked when they sign in, possibly in another tab that stored a new one. */
  async handleRefusedToken(token: string): Promise<void> {
    await this.restoreSession()
    if (this.getSession()?.token === token) await this.clearSession()
  }
}
