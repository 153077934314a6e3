import type { ConnectionChange } from '../rooms/commands/display-commands'
import type { StoredDisplay } from '../rooms/state/stored-rows'

export interface DueDisplay {
  id: string
  connectionId: string
  lastSeen: number
}

/** Displays outside a room's transaction. Only a room command changes a paired display's state. */
export interface DisplayStore {
  insertDisplay(display: StoredDisplay, tokenHash: string, now: number): Promise<void>
  findDisplay(displayId: string): Promise<StoredDisplay | null>
  findDisplays(displayIds: string[]): Promise<StoredDisplay[]>
  findDisplayByTokenHash(tokenHash: string): Promise<StoredDisplay | null>
  findDisplayByPairCode(pairCode: string): Promise<StoredDisplay | null>
  /** True also for a code that has expired or was used, until `deleteAbandonedRows` deletes it. */
  wasPairCodeIssued(pairCode: string): Promise<boolean>
  /** Returns false when `pairCode` was issued before, or `display` has been paired or given a code. */
  replacePairCode(display: StoredDisplay, pairCode: string, expiresAt: number): Promise<boolean>
  /** Returns false when the display is paired or its connection id is not `previousConnectionId`. */
  changeUnpairedConnection(change: ConnectionChange): Promise<boolean>
  renewPresence(displayIds: string[], now: number): Promise<void>
  /** Connected displays with `lastSeen` <= `seenCutoff`, or unpaired without a valid code. */
  listDueDisplays(now: number, seenCutoff: number): Promise<DueDisplay[]>
  /** Deletes unpaired offline displays last seen, and codes that expired, at or before `cutoff`. */
  deleteAbandonedRows(cutoff: number): Promise<void>
}
