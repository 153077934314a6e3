import { createInstance } from 'i18next'
import type { en } from '../../shared/i18n/en'
import { selectLanguage, type Language } from '../../shared/i18n/languages'
import type { ClientPlatform } from '../platform'
import { readPreference, writePreference } from '../preferences'
import { Store } from '../store'
import { removeDirectionalControls } from './directional-controls'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

/** Keeps i18next in the device's language, unless the user has chosen another. */
export class LanguageManager {
  readonly i18n = createInstance()
  readonly store = new Store<{ languageOverride: Language | null }>({ languageOverride: null })

  constructor(private readonly platform: ClientPlatform) {}

  async restoreLanguage(): Promise<void> {
    const { preloadedLanguage } = this.platform
    const strings = await this.platform.loadStrings(preloadedLanguage)
    await this.i18n.init({
      lng: preloadedLanguage,
      fallbackLng: false,
      resources: { [preloadedLanguage]: { translation: strings } },
      // React escapes markup itself.
      interpolation: { escape: removeDirectionalControls }
    })
    const languageOverride = await readPreference(this.platform.preferenceStorage, 'language')
    this.store.updateState({ languageOverride })
    await this.applyLanguage()
  }

  /** Null follows the device. */
  async setLanguageOverride(languageOverride: Language | null): Promise<void> {
    this.store.updateState({ languageOverride })
    await writePreference(this.platform.preferenceStorage, 'language', languageOverride)
    await this.applyLanguage()
  }

  /** Keeps the current language when the strings of the selected one cannot be downloaded. */
  async applyLanguage(): Promise<void> {
    await this.addStrings(this.getSelectedLanguage())
    // The selection can change during the download.
    const language = this.getSelectedLanguage()
    if (language !== this.i18n.language && this.hasStrings(language)) {
      await this.i18n.changeLanguage(language)
    }
  }

  private async addStrings(language: Language): Promise<void> {
    if (this.hasStrings(language)) return
    const strings = await this.platform.loadStrings(language).catch(() => null)
    if (strings) this.i18n.addResourceBundle(language, 'translation', strings)
  }

  private getSelectedLanguage(): Language {
    return this.store.getState().languageOverride ?? selectLanguage(this.platform.getLanguageTags())
  }

  private hasStrings(language: Language): boolean {
    return this.i18n.hasResourceBundle(language, 'translation')
  }
}
