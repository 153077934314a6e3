import type { Actor } from '../../../src/server/rooms/authorization'
import { addEntries } from '../../../src/server/rooms/commands/add-entries'
import { controlPlayback } from '../../../src/server/rooms/commands/control-playback'
import {
  changeDisplayConnection,
  pairDisplay
} from '../../../src/server/rooms/commands/display-commands'
import { createMemberRow, joinRoom } from '../../../src/server/rooms/commands/join-room'
import { reportPlayback } from '../../../src/server/rooms/commands/report-playback'
import { configureRoom, processDeadlines } from '../../../src/server/rooms/commands/room-commands'
import { RoomState } from '../../../src/server/rooms/state/room-state'
import { createSnapshot, createUpdate } from '../../../src/server/rooms/state/serialization'
import type { RoomUpdate } from '../../../src/shared/protocol/room-state'
import { computePlaybackOrder } from '../../../src/shared/room/playback-order'
import { buildDisplay, buildRoom, buildUser, buildVideo } from '../../support/room-rows'

/** Runs the server's pure commands on one room, with a manual clock and no I/O. */
export class RoomSimulator {
  now = 1_800_000_000_000
  readonly host: Actor = { kind: 'user', id: 'Host' }
  readonly state: RoomState
  readonly updates: RoomUpdate[] = []
  private idCount = 0

  constructor(settings = {}) {
    const room = buildRoom({ hostId: this.host.id, ...settings })
    const members = [createMemberRow(room, buildUser(this.host.id), this.now)]
    this.state = new RoomState({
      version: 1,
      room,
      members,
      entries: [],
      ratings: [],
      displays: []
    })
  }

  get room() {
    return this.state.room
  }

  generateId = () => `id-${++this.idCount}`

  /** The actor is the host unless `input` names another. */
  runCommand(command, input = {}) {
    const { changes, result } = command(this.state, { actor: this.host, ...input }, this)
    if (changes) {
      this.state.applyChanges(changes)
      this.updates.push(createUpdate(changes, this.state.version, this.now))
    }
    return result
  }

  createSnapshot() {
    return createSnapshot(this.state, this.now)
  }

  getEntry(entryId: string) {
    return this.state.entries.byId.get(entryId)
  }

  /** The ids of the queued entries, in the order that clients display. */
  listQueuedIds() {
    const { room, members, entries } = this.createSnapshot()
    return computePlaybackOrder({ rotation: room.rotation, members, entries }).map(({ id }) => id)
  }

  joinRoom(userId: string, displayName = userId): Actor {
    const user = buildUser(userId, { displayName })
    this.runCommand(joinRoom, { user, hostHasPremium: true, verifiedPasswordHash: null })
    return { kind: 'user', id: userId }
  }

  configureRoom(settings) {
    this.runCommand(configureRoom, { actorHasPremium: true, settings })
  }

  addSongs(actor: Actor, songCount: number): { entryIds: string[]; skippedCount: number } {
    const videos = Array.from({ length: songCount }, () => buildVideo())
    return this.runCommand(addEntries, { actor, requestId: this.generateId(), videos })
  }

  addSong(actor = this.host, { singerName = undefined, ...videoFields } = {}): string {
    const videos = [buildVideo(videoFields)]
    const requestId = this.generateId()
    return this.runCommand(addEntries, { actor, requestId, videos, singerName }).entryIds[0]
  }

  pairDisplay(fields = {}): Actor {
    const pairCode = 'ABCD2345'
    const display = buildDisplay({
      id: this.generateId(),
      connectionId: this.generateId(),
      pairCode,
      pairCodeExpiresAt: this.now + 1,
      ...fields
    })
    this.runCommand(pairDisplay, { pairCode, display })
    return { kind: 'display', id: display.id }
  }

  setDisplayConnected({ id: displayId }: Actor, isConnected: boolean) {
    this.runCommand(changeDisplayConnection, {
      displayId,
      previousConnectionId: this.state.displays.get(displayId).connectionId,
      connectionId: isConnected ? this.generateId() : null,
      changedAt: this.now
    })
  }

  controlPlayback(action: string, actor = this.host) {
    this.runCommand(controlPlayback, { actor, action, entryId: this.room.currentEntryId })
  }

  /** Reports the current attempt from the primary display, unless `fields` override either. */
  reportPlayback(state: string, fields = {}) {
    const { tvDeviceId, attemptId } = this.room
    const actor = { kind: 'display', id: tvDeviceId }
    this.runCommand(reportPlayback, { actor, attemptId, state, positionSec: 0, ...fields })
  }

  advanceClock(advanceMs: number) {
    this.now += advanceMs
    this.runCommand(processDeadlines, { isHostAbsent: false })
  }

  expirePhase() {
    this.advanceClock(this.room.phaseEndsAt - this.now)
  }

  /** Plays the entry that is in `upNext` to its end. */
  playSong() {
    this.expirePhase()
    this.reportPlayback('ended')
  }
}

/** A room with one display, whose first of `songCount` entries is in the `video` phase. */
export function createPlayingRoom(songCount = 2, displayFields = {}) {
  const simulator = new RoomSimulator()
  const { entryIds } = simulator.addSongs(simulator.host, songCount)
  const tv = simulator.pairDisplay(displayFields)
  simulator.expirePhase()
  return { simulator, entryIds, tv }
}
