import type { ReactNode } from 'react'
import { englishPrivacyPolicy } from './legal/privacy.en'
import { vietnamesePrivacyPolicy } from './legal/privacy.vi'
import { LegalScreen } from './LegalScreen'

const DOCUMENTS = { en: englishPrivacyPolicy, vi: vietnamesePrivacyPolicy }

export function PrivacyScreen(): ReactNode {
  return <LegalScreen titleKey="account.privacy" documents={DOCUMENTS} />
}
