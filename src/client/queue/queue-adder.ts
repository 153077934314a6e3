import { MINUTE_MS } from '../../shared/limits'
import { createRefusal, RefusalError } from '../../shared/protocol/errors'
import type { ResponseData } from '../../shared/protocol/events'
import type { RoomConnection } from '../connection/room-connection'
import { Store } from '../store'

/** For this long after an add, another tap on the same song is a double tap. */
const ADDED_STATE_DURATION_MS = 1500
/** For this long after a failed add, adding the same song is a retry of that request. */
const RETRY_WINDOW_MS = 5 * MINUTE_MS

export type AddSource = { videoId: string } | { playlistId: string }
export type AddState = 'idle' | 'adding' | 'added'

/** Sends `queue:add` so that neither a double tap nor a retry creates a second entry. */
export class QueueAdder {
  /** By video id or playlist id. */
  readonly store = new Store<Record<string, AddState>>({})
  private readonly failedRequests = new Map<string, { requestId: string; failedAt: number }>()
  private readonly resetTimers = new Map<string, ReturnType<typeof setTimeout>>()

  constructor(private readonly connection: RoomConnection) {}

  /** Returns null for a double tap, and throws a refusal. */
  async addToQueue(
    source: AddSource,
    singerName?: string
  ): Promise<ResponseData<'queue:add'> | null> {
    const { roomId } = this.connection.store.getState()
    if (roomId === null) throw createRefusal('notMember')
    const sourceId = 'videoId' in source ? source.videoId : source.playlistId
    if ((this.store.getState()[sourceId] ?? 'idle') !== 'idle') return null

    const requestId = this.takeRequestId(sourceId)
    this.store.updateState({ [sourceId]: 'adding' })
    const result = await this.connection.sendRequest('queue:add', {
      ...source,
      roomId,
      requestId,
      singerName
    })
    this.store.updateState({ [sourceId]: result.ok ? 'added' : 'idle' })
    if (!result.ok) {
      // The server may have committed the add although its acknowledgement was lost.
      this.failedRequests.set(sourceId, { requestId, failedAt: Date.now() })
      throw new RefusalError(result.error)
    }
    const resetState = (): void => this.store.updateState({ [sourceId]: 'idle' })
    this.resetTimers.set(sourceId, setTimeout(resetState, ADDED_STATE_DURATION_MS))
    return result.data
  }

  close(): void {
    this.resetTimers.forEach(timer => clearTimeout(timer))
  }

  private takeRequestId(sourceId: string): string {
    const failedRequest = this.failedRequests.get(sourceId)
    this.failedRequests.delete(sourceId)
    return failedRequest && Date.now() - failedRequest.failedAt < RETRY_WINDOW_MS
      ? failedRequest.requestId
      : `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`
  }
}
