import { attempt } from 'es-toolkit'
import { LRUCache } from 'lru-cache'
import type { RoomUpdate } from '../../shared/protocol/room-state'
import type { UpdateEventName } from '../../shared/protocol/update-events'
import type { Clock } from '../clock'
import { generateId } from '../tokens'
import type { Command, CommandOutcome } from './commands/define-command'
import { KeyedMutex } from './keyed-mutex'
import type { RoomStore, RoomTransaction } from './room-store'
import type { CommandEnvironment } from './state/room-draft'
import type { RoomState } from './state/room-state'
import { createUpdate } from './state/serialization'

const MAX_CACHED_ROOM_COUNT = 2000
const MAX_CACHED_ROW_COUNT = 100_000

export type UpdatePublisher = (
  roomId: string,
  eventName: UpdateEventName,
  update: RoomUpdate
) => void

/** The one path of every write to a room: compute, commit, update the cache, publish. */
export class CommandRunner {
  private readonly roomMutex = new KeyedMutex()
  private readonly cache = new LRUCache<string, RoomState>({
    max: MAX_CACHED_ROOM_COUNT,
    maxSize: MAX_CACHED_ROW_COUNT,
    sizeCalculation: state => state.countRows()
  })

  constructor(
    private readonly store: RoomStore,
    private readonly clock: Clock,
    private readonly publishUpdate: UpdatePublisher
  ) {}

  /** Calls `selectResult` with the current state, between two commands of this process. */
  readRoom<Result>(roomId: string, selectResult: (state: RoomState) => Result): Promise<Result> {
    return this.roomMutex.runExclusive(roomId, async () => {
      const state = await this.store.readState(roomId, this.cache.get(roomId))
      this.cacheState(state)
      return selectResult(state)
    })
  }

  /** Computes on the cached state first, and repeats the command under the room's lock if needed. */
  runCommand<Input, Result>(
    roomId: string,
    command: Command<Input, Result>,
    input: NoInfer<Input>
  ): Promise<Result> {
    return this.roomMutex.runExclusive(roomId, async () => {
      const state = this.cache.get(roomId)
      if (state) {
        // A refusal or an empty outcome may come from a stale state, so the lock decides those too.
        const [, outcome] = attempt(() => command(state, input, this.createEnvironment()))
        if (outcome?.changes && (await this.store.commitIfCurrent(state, outcome.changes))) {
          return this.applyOutcome(state, outcome)
        }
      }
      return this.runUnderLock(roomId, command, async () => input)
    })
  }

  /** `readInput` runs in the room's transaction, so it must query through `transaction` only. */
  runCommandWithLockedInput<Input, Result>(
    roomId: string,
    command: Command<Input, Result>,
    readInput: (transaction: RoomTransaction) => Promise<NoInfer<Input>>
  ): Promise<Result> {
    return this.roomMutex.runExclusive(roomId, () => this.runUnderLock(roomId, command, readInput))
  }

  private async runUnderLock<Input, Result>(
    roomId: string,
    command: Command<Input, Result>,
    readInput: (transaction: RoomTransaction) => Promise<Input>
  ): Promise<Result> {
    const { state, ...outcome } = await this.store.runTransaction(
      roomId,
      this.cache.get(roomId),
      async transaction => {
        const { state } = transaction
        this.cacheState(state)
        return { state, ...command(state, await readInput(transaction), this.createEnvironment()) }
      }
    )
    return this.applyOutcome(state, outcome)
  }

  private createEnvironment(): CommandEnvironment {
    return { now: this.clock.getTime(), generateId }
  }

  /** Call this only after `changes` have been committed. */
  private applyOutcome<Result>(
    state: RoomState,
    { changes, eventName, result }: CommandOutcome<Result>
  ): Result {
    if (changes) {
      state.applyChanges(changes)
      this.cacheState(state)
      const update = createUpdate(changes, state.version, this.clock.getTime())
      this.publishUpdate(state.room.id, eventName, update)
    }
    return result
  }

  private cacheState(state: RoomState): void {
    // LRUCache measures a value only when it is inserted, and `state` grows in place.
    this.cache.delete(state.room.id)
    if (state.room.state === 'open') this.cache.set(state.room.id, state)
  }
}
