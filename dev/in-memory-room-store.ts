import { Mutex } from 'async-mutex'
import { isEqual, pick, sortBy, uniqWith } from 'es-toolkit'
import type { DueRoom, RoomStore, RoomTransaction, VideoCopy } from '../src/server/rooms/room-store'
import { RoomState } from '../src/server/rooms/state/room-state'
import type { RoomChanges, StoredRoom } from '../src/server/rooms/state/stored-rows'
import { createRefusal } from '../src/shared/protocol/errors'
import type { Member } from '../src/shared/protocol/room-state'
import { InMemoryDisplayStore } from './in-memory-display-store'

interface RoomRecord {
  /** Never returned to a caller, because a caller applies changes to its own copy. */
  state: RoomState
  hostLastSeen: number
}

/** A `RoomStore` for one process, which loses its rooms when the process exits. */
export class InMemoryRoomStore implements RoomStore {
  readonly displays = new InMemoryDisplayStore()
  private readonly records = new Map<string, RoomRecord>()
  /** One lock for all transactions stands in for the room and display row locks. */
  private readonly transactionMutex = new Mutex()

  async insertRoom(room: StoredRoom, host: Member): Promise<boolean> {
    if (this.findOpenRoom(room.code)) return false
    const rows = { version: 1, room, members: [host], entries: [], ratings: [], displays: [] }
    this.records.set(room.id, { state: new RoomState(rows), hostLastSeen: room.createdAt })
    return true
  }

  async readState(roomId: string, cachedState?: RoomState): Promise<RoomState> {
    const { version, room, members, entries, ratings, displays } = this.requireState(roomId)
    if (cachedState?.version === version) return cachedState
    return new RoomState({
      version,
      room,
      members: [...members.values()],
      entries: [...entries.byId.values()],
      ratings: [...ratings.values()],
      displays: [...displays.values()]
    })
  }

  async commitIfCurrent(cachedState: RoomState, changes: RoomChanges): Promise<boolean> {
    const outcome = await this.runTransaction(
      cachedState.room.id,
      cachedState,
      async ({ state }) => ({
        changes: state === cachedState ? changes : null
      })
    )
    return outcome.changes !== null
  }

  runTransaction<Outcome extends { changes: RoomChanges | null }>(
    roomId: string,
    cachedState: RoomState | undefined,
    computeOutcome: (transaction: RoomTransaction) => Promise<Outcome>
  ): Promise<Outcome> {
    return this.transactionMutex.runExclusive(async () => {
      const outcome = await computeOutcome({
        state: await this.readState(roomId, cachedState),
        lockDisplay: displayId => this.displays.findDisplay(displayId)
      })
      if (outcome.changes) {
        this.requireState(roomId).applyChanges(outcome.changes)
        for (const display of outcome.changes.displays) this.displays.putDisplay(display)
      }
      return outcome
    })
  }

  async findOpenRoomId(code: string): Promise<string | null> {
    return this.findOpenRoom(code)?.id ?? null
  }

  async listUserRooms(userId: string): Promise<Pick<StoredRoom, 'id' | 'state'>[]> {
    return this.listMemberships(userId).map(({ room }) => pick(room, ['id', 'state']))
  }

  async listRecentRooms(userId: string, limit: number): Promise<StoredRoom[]> {
    const memberships = this.listMemberships(userId).filter(({ member }) => !member.removed)
    return sortBy(memberships, [({ member }) => -member.joinedAt])
      .slice(0, limit)
      .map(({ room }) => room)
  }

  async listVideoCopies(videoIds: string[]): Promise<VideoCopy[]> {
    const copies = [...this.records.values()]
      .flatMap(({ state }) => [...state.entries.byId.values()])
      .filter(entry => videoIds.includes(entry.videoId))
      .map(entry => pick(entry, ['roomId', 'videoId', 'title', 'durationSec', 'thumbUrl']))
    return uniqWith(copies, isEqual)
  }

  async renewHostPresence(roomIds: string[], now: number): Promise<void> {
    for (const record of roomIds.flatMap(id => this.records.get(id) ?? [])) {
      record.hostLastSeen = now
    }
  }

  async listDueRooms(now: number, hostSeenCutoff: number): Promise<DueRoom[]> {
    return [...this.records.values()].flatMap(({ state: { room }, hostLastSeen }) => {
      const deadline = Math.min(room.phaseEndsAt ?? Infinity, room.failoverAt ?? Infinity)
      const isDue = room.state === 'open' && (deadline <= now || hostLastSeen <= hostSeenCutoff)
      return isDue ? { id: room.id, hostLastSeen } : []
    })
  }

  async close(): Promise<void> {}

  private requireState(roomId: string): RoomState {
    const record = this.records.get(roomId)
    if (!record) throw createRefusal('roomNotFound')
    return record.state
  }

  private findOpenRoom(code: string): StoredRoom | undefined {
    return [...this.records.values()]
      .map(({ state }) => state.room)
      .find(room => room.state === 'open' && room.code === code)
  }

  private listMemberships(userId: string): { room: StoredRoom; member: Member }[] {
    return [...this.records.values()].flatMap(({ state: { room, members } }) => {
      const member = members.get(userId)
      return member ? { room, member } : []
    })
  }
}
