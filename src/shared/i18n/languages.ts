export const LANGUAGES = ['en', 'vi'] as const
export type Language = (typeof LANGUAGES)[number]

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const primarySubtag = languageTag.toLowerCase().split(/[-_]/)[0]
    const language = LANGUAGES.find(candidate => candidate === primarySubtag)
    if (language) return language
  }
  return 'en'
}
