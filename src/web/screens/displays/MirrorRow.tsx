import { ChevronDown, ScreenShare } from 'lucide-react'
import type { ReactNode } from 'react'
import { listMirrorSteps } from '../../../client/displays/mirror-steps'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { SettingsDetail, SettingsRow } from '../../ui/SettingsCard'
import styles from './MirrorRow.module.css'

/** A page cannot start the system's mirroring, so this row discloses the steps. */
export function MirrorRow(): ReactNode {
  const translate = useTranslate()
  return (
    <details className={styles.details}>
      <summary className={styles.summary}>
        <SettingsRow
          icon={ScreenShare}
          label={translate('screens.mirror.label')}
          description={translate('screens.mirror.description')}
        >
          <ChevronDown size={20} className={styles.chevron} />
        </SettingsRow>
      </summary>
      <SettingsDetail>
        <ol className={styles.steps}>
          {listMirrorSteps(translate, 'web').map(step => (
            <li key={step}>{step}</li>
          ))}
        </ol>
        <p className="secondary-text">{translate('screens.mirror.note')}</p>
      </SettingsDetail>
    </details>
  )
}
