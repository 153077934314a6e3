import type { DisplayStore, DueDisplay } from '../src/server/displays/display-store'
import { hasValidPairCode } from '../src/server/displays/pair-codes'
import type { ConnectionChange } from '../src/server/rooms/commands/display-commands'
import type { StoredDisplay } from '../src/server/rooms/state/stored-rows'

interface DisplayRecord {
  display: StoredDisplay
  tokenHash: string
  lastSeen: number
}

/** The displays of `InMemoryRoomStore`. */
export class InMemoryDisplayStore implements DisplayStore {
  private readonly records = new Map<string, DisplayRecord>()
  private readonly expiresAtByPairCode = new Map<string, number>()

  listDisplays(): StoredDisplay[] {
    return [...this.records.values()].map(record => record.display)
  }

  putDisplay(display: StoredDisplay): void {
    const record = this.records.get(display.id)
    if (record) record.display = display
  }

  async insertDisplay(display: StoredDisplay, tokenHash: string, now: number): Promise<void> {
    this.records.set(display.id, { display, tokenHash, lastSeen: now })
  }

  async findDisplay(displayId: string): Promise<StoredDisplay | null> {
    return this.records.get(displayId)?.display ?? null
  }

  async findDisplays(displayIds: string[]): Promise<StoredDisplay[]> {
    return displayIds.flatMap(id => this.records.get(id)?.display ?? [])
  }

  async findDisplayByTokenHash(tokenHash: string): Promise<StoredDisplay | null> {
    const record = [...this.records.values()].find(record => record.tokenHash === tokenHash)
    return record?.display ?? null
  }

  async findDisplayByPairCode(pairCode: string): Promise<StoredDisplay | null> {
    return this.listDisplays().find(display => display.pairCode === pairCode) ?? null
  }

  async wasPairCodeIssued(pairCode: string): Promise<boolean> {
    return this.expiresAtByPairCode.has(pairCode)
  }

  async replacePairCode(
    display: StoredDisplay,
    pairCode: string,
    expiresAt: number
  ): Promise<boolean> {
    if (this.expiresAtByPairCode.has(pairCode)) return false
    this.expiresAtByPairCode.set(pairCode, expiresAt)
    const storedDisplay = this.findUnpairedDisplay(display.id)
    if (storedDisplay?.pairCode !== display.pairCode) return false
    this.putDisplay({ ...storedDisplay, pairCode, pairCodeExpiresAt: expiresAt })
    return true
  }

  async changeUnpairedConnection(change: ConnectionChange): Promise<boolean> {
    const display = this.findUnpairedDisplay(change.displayId)
    if (display?.connectionId !== change.previousConnectionId) return false
    this.putDisplay({ ...display, connectionId: change.connectionId })
    return true
  }

  async renewPresence(displayIds: string[], now: number): Promise<void> {
    for (const record of displayIds.flatMap(id => this.records.get(id) ?? [])) record.lastSeen = now
  }

  async listDueDisplays(now: number, seenCutoff: number): Promise<DueDisplay[]> {
    return [...this.records.values()].flatMap(({ display, lastSeen }) => {
      const { id, connectionId, pairedRoomId } = display
      const needsPairCode = pairedRoomId === null && !hasValidPairCode(display, now)
      const isDue = connectionId !== null && (lastSeen <= seenCutoff || needsPairCode)
      return isDue ? { id, connectionId, lastSeen } : []
    })
  }

  async deleteAbandonedRows(cutoff: number): Promise<void> {
    for (const [displayId, { lastSeen }] of this.records) {
      const isUnused = this.findUnpairedDisplay(displayId)?.connectionId === null
      if (isUnused && lastSeen <= cutoff) this.records.delete(displayId)
    }
    for (const [pairCode, expiresAt] of this.expiresAtByPairCode) {
      if (expiresAt <= cutoff) this.expiresAtByPairCode.delete(pairCode)
    }
  }

  private findUnpairedDisplay(displayId: string): StoredDisplay | undefined {
    const display = this.records.get(displayId)?.display
    return display?.pairedRoomId === null ? display : undefined
  }
}
