import { LANGUAGES, type Language } from '../../shared/i18n/languages'
import { createRefusal } from '../../shared/protocol/errors'
import type { ButtonAction } from '../action'
import { useTranslate } from '../i18n/useTranslate'
import { useClient } from '../useClient'
import { useStore } from '../useStore'

/** Each name is in its own language, so that a user who cannot read the current one finds it. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', vi: 'Tiếng Việt' }

export interface LanguageOption extends ButtonAction {
  /** Null follows the device. */
  language: Language | null
  isSelected: boolean
}

export function useLanguageOptions(): LanguageOption[] {
  const { languages, showError } = useClient()
  const translate = useTranslate()
  const languageOverride = useStore(languages.store, state => state.languageOverride)

  async function selectLanguage(language: Language | null): Promise<void> {
    await languages.setLanguageOverride(language)
    // The web client downloads a language's strings on first use.
    if (language && language !== languages.i18n.language) showError(createRefusal('offline'))
  }

  return [null, ...LANGUAGES].map(language => ({
    language,
    label: language ? LANGUAGE_NAMES[language] : translate('account.deviceLanguage'),
    isSelected: language === languageOverride,
    onSelect: () => void selectLanguage(language)
  }))
}
