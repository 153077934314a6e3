import { expect, test } from 'vitest'
import { LanguageManager } from '../../../src/client/i18n/language-manager'
import { en } from '../../../src/shared/i18n/en'

async function translateApproval(title: string) {
  const languages = new LanguageManager({
    preferenceStorage: { getItem: () => null },
    preloadedLanguage: 'en',
    loadStrings: async () => en,
    getLanguageTags: () => ['en']
  })
  await languages.restoreLanguage()
  return languages.i18n.t('room.alerts.approved', { title })
}

test('a bidirectional override in a title does not reach the rest of the sentence', async () => {
  expect(await translateApproval('\u202ePaper Lanterns')).toBe('“Paper Lanterns” was approved')
})

test.each(['<b>AC/DC</b> & co', '$t(common.back)', '{{title}}', "$& $' $$"])(
  'the title %s stays text in a sentence',
  async title => {
    expect(await translateApproval(title)).toBe(`“${title}” was approved`)
  }
)
