import { RefusalError } from '../../shared/protocol/errors'
import { displayNameSchema } from '../../shared/protocol/fields'
import { normalizeText, validateInput } from '../../shared/protocol/validation'
import type { TextField } from '../forms/useTextField'
import { useStableCallback } from '../hooks/useStableCallback'
import { translateError } from '../i18n/translate-error'
import { useTranslate } from '../i18n/useTranslate'
import { useSnapshot } from '../room/useSnapshot'
import { useClient } from '../useClient'
import { useStore } from '../useStore'

export interface AddSongControls {
  /** Names another singer for the next add only; empty means the user. */
  singerName: TextField
  /** Keeps its identity. */
  addSong: (videoId: string) => void
}

export function useAddSong(): AddSongControls {
  const { roomDraft, queueAdder, platform, showError } = useClient()
  const translate = useTranslate()
  const requireApproval = useSnapshot(({ room }) => room.requireApproval)
  const typedName = useStore(roomDraft, draft => draft.singerName)
  const nameResult = normalizeText(typedName) ? validateInput(displayNameSchema, typedName) : null

  async function sendSong(videoId: string): Promise<void> {
    if (nameResult?.ok === false) throw new RefusalError(nameResult.error)
    if (!(await queueAdder.addToQueue({ videoId }, nameResult?.data))) return
    if (roomDraft.getState().singerName === typedName) roomDraft.updateState({ singerName: '' })
    const message = translate(
      requireApproval ? 'room.search.sentForApproval' : 'room.search.addedToQueue'
    )
    platform.showToast(message, 'success')
  }

  return {
    singerName: {
      label: translate('room.search.singerLabel'),
      value: typedName,
      error:
        nameResult?.ok === false
          ? translateError(translate, new RefusalError(nameResult.error))
          : null,
      setValue: singerName => roomDraft.updateState({ singerName })
    },
    addSong: useStableCallback(videoId => void sendSong(videoId).catch(showError))
  }
}
