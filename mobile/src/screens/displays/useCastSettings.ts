import { useCallback, useEffect, useState } from 'react'
import { Linking, Platform } from 'react-native'

export interface CastSettings {
  /** iOS has no such screen, and some Android manufacturers remove it. */
  isAvailable: boolean
  openSettings: () => void
}

/** Android's screen-mirroring settings. They open when `shouldOpen` becomes true. */
export function useCastSettings(shouldOpen: boolean): CastSettings {
  const [isAvailable, setIsAvailable] = useState(Platform.OS === 'android')
  const openSettings = useCallback(() => {
    Linking.sendIntent('android.settings.CAST_SETTINGS').catch(() => setIsAvailable(false))
  }, [])

  useEffect(() => {
    if (shouldOpen && isAvailable) openSettings()
  }, [shouldOpen, isAvailable, openSettings])

  return { isAvailable, openSettings }
}
