import { createJoinUrl } from '../../shared/links'
import { usePublicConfig } from '../api/usePublicConfig'
import { useTranslate } from '../i18n/useTranslate'
import { useClient } from '../useClient'
import { useSnapshot } from './useSnapshot'

export interface Invite {
  roomCode: string
  /** The content of the QR code. */
  joinUrl: string
  /** The text for the share sheet; it includes `joinUrl`. */
  shareMessage: string
  /** Says that the room is locked or has a password. */
  note: string | null
}

/** Null until the room has loaded. */
export function useInvite(): Invite | null {
  const { serverUrl } = useClient().platform
  const translate = useTranslate()
  const publicUrl = usePublicConfig()?.publicUrl ?? serverUrl
  const room = useSnapshot(snapshot => snapshot.room)
  if (!room) return null

  const { name: roomName, code: roomCode } = room
  const joinUrl = createJoinUrl(publicUrl, roomCode)
  const passwordNote = room.hasPassword ? translate('room.invite.passwordNote') : null
  return {
    roomCode,
    joinUrl,
    shareMessage: translate('room.invite.shareMessage', { roomName, roomCode, joinUrl }),
    note: room.locked ? translate('room.invite.lockedNote') : passwordNote
  }
}
