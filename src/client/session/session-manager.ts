import { isEqual, Mutex } from 'es-toolkit'
import type * as z from 'zod/mini'
import { accountRoutes, type Session, type User } from '../../shared/protocol/accounts'
import { hasErrorCode } from '../../shared/protocol/errors'
import type { Route } from '../../shared/protocol/route'
import { sendApiRequest, type ApiCredentials } from '../connection/api-client'
import type { ClientPlatform } from '../platform'
import { writePreference } from '../preferences'
import { runExclusive } from '../run-exclusive'
import { Store } from '../store'
import { deleteStoredSession, readStoredSession, writeStoredSession } from './stored-session'

interface SessionRoute extends Route {
  output: z.ZodMiniType<Session>
}

/** Owns the session and its stored copy. */
export class SessionManager {
  readonly store = new Store<{ session: Session | null }>({ session: null })
  /** Sign-in revokes a guest's token before it responds; that refusal must wait for the new one. */
  private readonly mutex = new Mutex()

  constructor(private readonly platform: ClientPlatform) {}

  getSession(): Session | null {
    return this.store.getState().session
  }

  /** Sends the request with the session's token, and drops a token that the server refuses. */
  async sendRequest<Definition extends Route>(
    route: Definition,
    input: z.input<Definition['input']>
  ): Promise<z.output<Definition['output']>> {
    const credentials = this.getCredentials()
    try {
      return await sendApiRequest(credentials, route, input)
    } catch (error) {
      if (credentials.token && hasErrorCode(error, 'unauthorized')) {
        await this.handleRefusedToken(credentials.token)
      }
      throw error
    }
  }

  /**
   * Starts the session that `route` returns. The request carries a guest's token, so the server
   * transfers that guest's memberships and songs.
   */
  createSession<Definition extends SessionRoute>(
    route: Definition,
    input: z.input<Definition['input']>
  ): Promise<z.output<Definition['output']>> {
    return runExclusive(this.mutex, async () => {
      const response = await sendApiRequest(this.getCredentials(), route, input)
      await this.startSession(response)
      return response
    })
  }

  async startSession({ token, user }: Session): Promise<void> {
    await writeStoredSession(this.platform, { token, user })
    this.store.updateState({ session: { token, user } })
  }

  /** Adopts the stored session, which another browser tab may have replaced. Works offline. */
  restoreSession(): Promise<void> {
    return runExclusive(this.mutex, async () => {
      const session = await readStoredSession(this.platform)
      if (session && session.token !== this.getSession()?.token) this.store.updateState({ session })
    })
  }

  /** Forgets the session on this device if `token` is still its token. It revokes nothing. */
  clearSession(token = this.getSession()?.token): Promise<void> {
    return runExclusive(this.mutex, async () => {
      if (token !== this.getSession()?.token) return
      await deleteStoredSession(this.platform)
      this.store.updateState({ session: null })
    })
  }

  /** The token may have been revoked by a sign-in in another tab, which stored a new one. */
  async handleRefusedToken(token: string): Promise<void> {
    await this.restoreSession()
    await this.clearSession(token)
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

  private getCredentials(): ApiCredentials {
    return { serverUrl: this.platform.serverUrl, token: this.getSession()?.token }
  }
}
