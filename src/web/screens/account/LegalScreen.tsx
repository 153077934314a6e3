import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { usePublicConfig } from '../../../client/api/usePublicConfig'
import { selectLanguage, type Language } from '../../../shared/i18n/languages'
import { useReturnPath } from '../../shell/return-path'
import { Screen } from '../../ui/Screen'
import { LanguageChips } from './LanguageChips'
import type { LegalDocument, LegalSection } from './legal/legal-document'
import styles from './LegalScreen.module.css'

function TextSection({ title, paragraphs, links }: LegalSection): ReactNode {
  return (
    <section className={styles.section}>
      <h2>{title}</h2>
      {paragraphs.map(paragraph => (
        <p key={paragraph}>{paragraph}</p>
      ))}
      {links && (
        <ul>
          {links.map(({ label, url }) => (
            <li key={url}>
              <a href={url}>{label}</a>
            </li>
          ))}
        </ul>
      )}
    </section>
  )
}

interface LegalScreenProps {
  titleKey: 'account.privacy' | 'account.terms'
  documents: Record<Language, LegalDocument>
}

export function LegalScreen({ titleKey, documents }: LegalScreenProps): ReactNode {
  const { t: translate, i18n } = useTranslation()
  const returnPath = useReturnPath()
  const contactEmail = usePublicConfig()?.contactEmail
  const { sections, contact } = documents[selectLanguage([i18n.language])]
  return (
    <Screen title={translate(titleKey)} backHref={returnPath}>
      <LanguageChips />
      {sections.map(section => (
        <TextSection key={section.title} {...section} />
      ))}
      {contactEmail && (
        <TextSection
          {...contact}
          links={[{ label: contactEmail, url: `mailto:${contactEmail}` }]}
        />
      )}
    </Screen>
  )
}
