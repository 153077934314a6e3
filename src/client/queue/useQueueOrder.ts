import { useMemo, useState } from 'react'
import type { QueueEntry } from '../../shared/protocol/room-state'
import { computePlaybackOrder } from '../../shared/room/playback-order'
import { useStableCallback } from '../hooks/useStableCallback'
import { useTranslate } from '../i18n/useTranslate'
import { sendCommand } from '../room/send-command'
import { useSnapshot } from '../room/useSnapshot'
import { useClient } from '../useClient'

interface Move {
  entryId: string
  toIndex: number
}

interface QueueOrder {
  /** In playback order, with an unacknowledged move applied so that a dropped row stays put. */
  queuedEntries: QueueEntry[]
  moveEntry: (entryId: string, toIndex: number) => Promise<void>
  moveEntryToTop: (entryId: string) => Promise<void>
}

function applyMove(entries: QueueEntry[], { entryId, toIndex }: Move): QueueEntry[] {
  const reorderedEntries = entries.filter(entry => entry.id !== entryId)
  reorderedEntries.splice(toIndex, 0, ...entries.filter(entry => entry.id === entryId))
  return reorderedEntries
}

export function useQueueOrder(): QueueOrder {
  const client = useClient()
  const translate = useTranslate()
  const entries = useSnapshot(snapshot => snapshot.entries)
  const members = useSnapshot(snapshot => snapshot.members)
  const rotation = useSnapshot(({ room }) => room.rotation) ?? false
  const [pendingMove, setPendingMove] = useState<Move | null>(null)

  const queuedEntries = useMemo(() => {
    const order = entries && members ? computePlaybackOrder({ rotation, members, entries }) : []
    return pendingMove ? applyMove(order, pendingMove) : order
  }, [entries, members, rotation, pendingMove])

  function reportMove(toIndex: number): void {
    if (rotation) client.platform.showToast(translate('room.queue.movedUnderRotation'), 'info')
    else client.platform.announceMessage(translate('room.queue.moved', { position: toIndex + 1 }))
  }

  const moveEntry = useStableCallback(async (entryId: string, toIndex: number) => {
    const displacedEntry = queuedEntries[toIndex]
    if (!displacedEntry || displacedEntry.id === entryId) return
    const move = { entryId, toIndex }
    const beforeEntryId = applyMove(queuedEntries, move)[toIndex + 1]?.id ?? null
    setPendingMove(move)
    if (await sendCommand(client, 'entry:reorder', { entryId, beforeEntryId })) reportMove(toIndex)
    setPendingMove(latestMove => (latestMove === move ? null : latestMove))
  })

  async function moveEntryToTop(entryId: string): Promise<void> {
    if (await sendCommand(client, 'entry:reorder', { entryId, toTop: true })) reportMove(0)
  }

  return { queuedEntries, moveEntry, moveEntryToTop }
}
