import type { ReactNode } from 'react'
import { englishTerms } from './legal/terms.en'
import { vietnameseTerms } from './legal/terms.vi'
import { LegalScreen } from './LegalScreen'

const DOCUMENTS = { en: englishTerms, vi: vietnameseTerms }

export function TermsScreen(): ReactNode {
  return <LegalScreen titleKey="account.terms" documents={DOCUMENTS} />
}
