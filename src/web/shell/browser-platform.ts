import type { ClientPlatform } from '../../client/platform'
import { selectLanguage } from '../../shared/i18n/languages'
import { announceMessage, requestConfirmation, showToast } from './feedback-store'

const TOKEN_KEY = 'songround.token'
const VIBRATION_PATTERN_MS = [200, 100, 200]
const STRING_LOADERS = {
  en: async () => (await import('../../shared/i18n/en')).en,
  vi: async () => (await import('../../shared/i18n/vi')).vi
}

function subscribeToEvents(
  target: EventTarget,
  eventNames: string[],
  listener: () => void
): () => void {
  for (const eventName of eventNames) target.addEventListener(eventName, listener)
  return () => {
    for (const eventName of eventNames) target.removeEventListener(eventName, listener)
  }
}

export const browserPlatform: ClientPlatform = {
  serverUrl: location.origin,
  // Reading `localStorage` throws where site data is blocked, so it is read only inside these calls.
  tokenStorage: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY)
  },
  preferenceStorage: {
    getItem: key => localStorage.getItem(key),
    setItem: (key, value) => localStorage.setItem(key, value)
  },
  getLanguageTags: () => navigator.languages,
  // The document preloads the strings of its `lang` (see vite.web.config.ts).
  preloadedLanguage: selectLanguage([document.documentElement.lang]),
  loadStrings: language => STRING_LOADERS[language](),
  showToast,
  requestConfirmation,
  announceMessage,
  // Safari has no Vibration API.
  vibrateDevice: () => void navigator.vibrate?.(VIBRATION_PATTERN_MS),
  subscribeToForeground: listener =>
    subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
  subscribeToNetwork: listener =>
    subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine))
}
