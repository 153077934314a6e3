import { compact } from 'es-toolkit'
import { useTranslate } from '../i18n/useTranslate'
import type { AddSource, AddState } from '../queue/queue-adder'
import { useIsOnline, useSnapshot } from '../room/useSnapshot'
import { useClient } from '../useClient'
import { useStore } from '../useStore'

export interface AddToRoomButton {
  addState: AddState
  /** True while the room is reconnecting. */
  isDisabled: boolean
  addToRoom: () => void
}

/** Queues one song or a whole playlist, and reports the added and skipped counts in a toast. */
export function useAddToRoom(source: AddSource, onAdded?: () => void): AddToRoomButton {
  const { queueAdder, platform, showError } = useClient()
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const requireApproval = useSnapshot(({ room }) => room.requireApproval)
  const sourceId = 'videoId' in source ? source.videoId : source.playlistId
  const addState = useStore(queueAdder.store, addStates => addStates[sourceId] ?? 'idle')

  async function addToRoom(): Promise<void> {
    const result = await queueAdder.addToQueue(source)
    if (!result) return
    const { entryIds, skippedCount } = result
    const addedKey = requireApproval ? 'playlists.add.sentForApproval' : 'playlists.add.added'
    const sentences = compact([
      translate(addedKey, { count: entryIds.length }),
      skippedCount > 0 && translate('playlists.add.skipped', { skippedCount })
    ])
    platform.showToast(sentences.join('. '), skippedCount > 0 ? 'info' : 'success')
    onAdded?.()
  }

  return { addState, isDisabled: !isOnline, addToRoom: () => void addToRoom().catch(showError) }
}
