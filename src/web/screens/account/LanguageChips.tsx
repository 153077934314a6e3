import type { ReactNode } from 'react'
import { useLanguageOptions } from '../../../client/account/useLanguageOptions'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { Chip } from '../../ui/Chip'
import styles from './LanguageChips.module.css'

export function LanguageChips(): ReactNode {
  const translate = useTranslate()
  const options = useLanguageOptions()
  return (
    <div role="group" aria-label={translate('account.language')} className={styles.chips}>
      {options.map(({ language, label, isSelected, onSelect }) => (
        <Chip key={String(language)} isSelected={isSelected} onClick={onSelect}>
          <span lang={language ?? undefined}>{label}</span>
        </Chip>
      ))}
    </div>
  )
}
