import type { ReactNode } from 'react'
import { useNowPlaying } from '../../../client/playback/useNowPlaying'
import { useSingerNotices } from '../../../client/room/useSingerNotices'
import { NoticeBanner } from '../../ui/NoticeBanner'
import { useRoomNavigation } from './useRoomNavigation'

/** Why playback has stopped, or else which of the user's songs could not be played. */
export function RoomNotices(): ReactNode {
  const { notice } = useNowPlaying()
  const { unavailableNotice } = useSingerNotices(useRoomNavigation())
  return <NoticeBanner notice={notice ?? unavailableNotice} />
}
