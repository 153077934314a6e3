import { flattenObject, mapValues } from 'es-toolkit'
import { expect, test } from 'vitest'
import { en } from '../../../src/shared/i18n/en'
import { email as englishEmail } from '../../../src/shared/i18n/en/email'
import { stage as englishStage } from '../../../src/shared/i18n/en/stage'
import { vi } from '../../../src/shared/i18n/vi'
import { email as vietnameseEmail } from '../../../src/shared/i18n/vi/email'
import { stage as vietnameseStage } from '../../../src/shared/i18n/vi/stage'

const englishStrings = flattenObject({ ...en, email: englishEmail, stage: englishStage })
const vietnameseStrings = flattenObject({ ...vi, email: vietnameseEmail, stage: vietnameseStage })

function listPlaceholders(text: string) {
  return new Set(text.match(/{{.*?}}/g))
}

test('Vietnamese has the keys of English', () => {
  expect(Object.keys(vietnameseStrings).sort()).toEqual(Object.keys(englishStrings).sort())
})

test('each Vietnamese string has the placeholders of its English string', () => {
  expect(mapValues(vietnameseStrings, listPlaceholders)).toEqual(
    mapValues(englishStrings, listPlaceholders)
  )
})

test('Vietnamese strings are precomposed, because the web fonts have no combining marks', () => {
  expect(vietnameseStrings).toEqual(mapValues(vietnameseStrings, text => text.normalize('NFC')))
})
