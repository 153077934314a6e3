import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { AccessibilityInfo, Alert, AppState, Vibration } from 'react-native'
import { getLocales } from 'react-native-localize'
import Toast from 'react-native-toast-message'
import type { ClientPlatform, Confirmation } from '../../../src/client/platform'
import { en } from '../../../src/shared/i18n/en'
import { vi } from '../../../src/shared/i18n/vi'
import { keychainTokenStorage } from './token-storage'

const STRINGS = { en, vi }

function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive
}: Confirmation): Promise<boolean> {
  return new Promise(resolve => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true)
        }
      ],
      { cancelable: true, onDismiss: () => resolve(false), userInterfaceStyle: 'dark' }
    )
  })
}

export function createClientPlatform(serverUrl: string): ClientPlatform {
  return {
    serverUrl,
    tokenStorage: keychainTokenStorage,
    preferenceStorage: createAsyncStorage('songround'),
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    preloadedLanguage: 'en',
    loadStrings: async language => STRINGS[language],
    showToast(message, kind) {
      Toast.show({ type: kind, text1: message })
      AccessibilityInfo.announceForAccessibility(message)
    },
    requestConfirmation,
    vibrateDevice: () => Vibration.vibrate(),
    announceMessage: message => AccessibilityInfo.announceForAccessibility(message),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', state => {
        // iOS is `inactive` under Control Center and system prompts, while the app keeps running.
        if (state !== 'inactive') listener(state === 'active')
      })
      return () => subscription.remove()
    },
    subscribeToNetwork: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false))
  }
}
