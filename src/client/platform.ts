import type { en } from '../shared/i18n/en'
import type { Language } from '../shared/i18n/languages'

export interface TokenStorage {
  readToken(): Promise<string | null>
  writeToken(token: string): Promise<void>
  deleteToken(): Promise<void>
}

/** `localStorage` and AsyncStorage both satisfy this. */
export interface PreferenceStorage {
  getItem(key: string): string | null | Promise<string | null>
  setItem(key: string, value: string): void | Promise<void>
}

export interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel: string
  isDestructive: boolean
}

export type ToastKind = 'success' | 'info' | 'error'

/** The services that the phone app and the web client each provide. All text arrives translated. */
export interface ClientPlatform {
  /** The API's origin, without a trailing slash. */
  serverUrl: string
  tokenStorage: TokenStorage
  preferenceStorage: PreferenceStorage
  /** The device's BCP 47 language tags, most preferred first. */
  getLanguageTags(): readonly string[]
  /** The language whose strings `loadStrings` returns without a download. */
  preloadedLanguage: Language
  loadStrings(language: Language): Promise<typeof en>
  showToast(message: string, kind: ToastKind): void
  /** Resolves to true when the user confirms, and to false when they cancel or dismiss. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>
  vibrateDevice(): void
  /** Speaks `message` through the screen reader. */
  announceMessage(message: string): void
  /** Returns a function that unsubscribes `listener`. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void
  /** Returns a function that unsubscribes `listener`. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void
}
