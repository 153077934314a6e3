import { createInstance } from 'i18next'
import { en } from '../../../src/shared/i18n/en'

export const translate = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: en } }
})
