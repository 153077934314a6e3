import { useNavigation } from '@react-navigation/native'
import { useCloseRoute } from '../../navigation/useCloseRoute'

interface SheetNavigation {
  closeSheet: () => void
  openUpgrade: () => void
  openPlaylist: (playlistId: string) => void
  openPublicPlaylists: () => void
}

/** Each function closes the calling sheet first, because a screen above a sheet is presented as a modal. */
export function useSheetNavigation(): SheetNavigation {
  const navigation = useNavigation()
  const closeSheet = useCloseRoute()
  return {
    closeSheet,
    openUpgrade() {
      closeSheet()
      navigation.navigate('Upgrade')
    },
    openPlaylist(playlistId) {
      closeSheet()
      navigation.navigate('PlaylistDetail', { playlistId })
    },
    openPublicPlaylists() {
      closeSheet()
      navigation.navigate('PublicPlaylists')
    }
  }
}
