import { useTranslate } from '../i18n/useTranslate'
import { useUser } from '../session/useUser'
import { findNextEntry } from './next-singer'
import { useIsInRoom, useSnapshot } from './useSnapshot'

/** Returns "You're next" while the user's song is the next to start, and otherwise null. */
export function useNextSingerBanner(): string | null {
  const translate = useTranslate()
  const userId = useUser()?.id
  const isInRoom = useIsInRoom()
  const isNext = useSnapshot(snapshot => findNextEntry(snapshot)?.addedBy === userId)
  return isInRoom && isNext ? translate('room.alerts.youAreNext') : null
}
