import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query'
import { roomRoutes } from '../shared/protocol/rooms'
import { RoomConnection } from './connection/room-connection'
import { LanguageManager } from './i18n/language-manager'
import { translateError } from './i18n/translate-error'
import type { ClientPlatform } from './platform'
import { QueueAdder } from './queue/queue-adder'
import { subscribeToRoomAlerts } from './room/room-alerts'
import { createRoomDraftStore, type RoomDraft } from './room/room-draft'
import { SessionManager } from './session/session-manager'
import type { Store } from './store'

/** The state and services that every screen shares. */
export interface Client {
  platform: ClientPlatform
  sessions: SessionManager
  languages: LanguageManager
  /** Always authenticated as the current session, and disconnected without one. */
  connection: RoomConnection
  roomDraft: Store<RoomDraft>
  queueAdder: QueueAdder
  queryClient: QueryClient
  /** Shows a thrown `error` as a translated toast. */
  showError(error: unknown): void
  close(): void
}

function bindConnectionToSession({ sessions, connection }: Client): void {
  sessions.store.subscribe(() => connection.setToken(sessions.getSession()?.token ?? null))
  connection.store.subscribe(() => {
    const token = sessions.getSession()?.token
    if (token && connection.store.getState().accessError?.code === 'unauthorized') {
      void sessions.handleRefusedToken(token)
    }
  })
}

/** Home stays mounted under a room on the phone, so it needs to learn of joins and ended nights. */
function bindRecentRoomsToConnection({ connection, queryClient }: Client): void {
  let previousKey = ''
  connection.store.subscribe(() => {
    const { snapshot, accessError } = connection.store.getState()
    const key = [snapshot?.room.id, snapshot?.room.state, accessError?.code].join('')
    if (key === previousKey) return
    previousKey = key
    void queryClient.invalidateQueries({ queryKey: [roomRoutes.listRooms.path] })
  })
}

async function refreshClient({ sessions, languages, connection }: Client): Promise<void> {
  connection.resumeConnection()
  await Promise.all([languages.applyLanguage(), sessions.restoreSession()])
  await sessions.refreshUser()
}

/** Resolves once the stored session and language are restored. */
export async function createClient(platform: ClientPlatform): Promise<Client> {
  const connection = new RoomConnection(platform.serverUrl, null)
  const client: Client = {
    platform,
    sessions: new SessionManager(platform),
    languages: new LanguageManager(platform),
    connection,
    roomDraft: createRoomDraftStore(connection),
    queueAdder: new QueueAdder(connection),
    // A request made offline fails at once, so that its screen can say so and offer Retry.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
        mutations: { networkMode: 'always', gcTime: 0 }
      }
    }),
    showError: error => platform.showToast(translateError(client.languages.i18n.t, error), 'error'),
    close: () => {
      unsubscribeFromForeground()
      unsubscribeFromNetwork()
      connection.close()
      client.queueAdder.close()
      client.queryClient.clear()
    }
  }
  bindConnectionToSession(client)
  bindRecentRoomsToConnection(client)
  subscribeToRoomAlerts(client)
  await Promise.all([client.languages.restoreLanguage(), client.sessions.restoreSession()])
  void client.sessions.refreshUser()

  const unsubscribeFromForeground = platform.subscribeToForeground(isForeground => {
    focusManager.setFocused(isForeground)
    if (isForeground) void refreshClient(client)
  })
  const unsubscribeFromNetwork = platform.subscribeToNetwork(isConnected => {
    onlineManager.setOnline(isConnected)
    if (isConnected) void refreshClient(client)
    else connection.reopenSocket()
  })
  return client
}
