import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useNowPlaying } from '../../../../src/client/playback/useNowPlaying'
import { useSingerNotices } from '../../../../src/client/room/useSingerNotices'
import { useRoomNavigation } from '../../navigation/useRoomNavigation'
import { NoticeBanner } from '../../ui/NoticeBanner'
import { spacing } from '../../ui/theme'

interface RoomNoticesProps {
  /** Shows the search after "Find another version". By default it opens the Search tab. */
  onOpenSearch?: () => void
}

/** Why playback has stopped, and which of the user's songs could not be played. */
export function RoomNotices({ onOpenSearch }: RoomNoticesProps): ReactElement | null {
  const roomNavigation = useRoomNavigation()
  const { notice } = useNowPlaying()
  const { unavailableNotice } = useSingerNotices({
    onOpenSearch: onOpenSearch ?? roomNavigation.onOpenSearch
  })
  if (!notice && !unavailableNotice) return null
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.container}
      contentContainerStyle={styles.content}
    >
      <NoticeBanner notice={notice} />
      <NoticeBanner notice={unavailableNotice} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, flexShrink: 0, maxHeight: '35%', marginTop: spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md }
})
