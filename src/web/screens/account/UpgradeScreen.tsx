import { Crown, Smartphone } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useTiers } from '../../../client/premium/useTiers'
import { useReturnPath } from '../../shell/return-path'
import { Banner } from '../../ui/Banner'
import { Screen } from '../../ui/Screen'
import { SignInPrompt } from './SignInPrompt'
import styles from './UpgradeScreen.module.css'

export function UpgradeScreen(): ReactNode {
  const translate = useTranslate()
  const returnPath = useReturnPath()
  const { isSignedIn, premiumStatus, featureRows } = useTiers()
  return (
    <Screen title={translate('premium.title')} backHref={returnPath}>
      <div>
        <h2 className={styles.headline}>{translate('premium.headline')}</h2>
        <p className="secondary-text">{translate('premium.description')}</p>
      </div>
      {premiumStatus && <Banner tone="accent" icon={Crown} message={premiumStatus} />}
      <table className={`card ${styles.table}`}>
        <thead>
          <tr>
            <th scope="col">
              <span className="visually-hidden">{translate('premium.feature')}</span>
            </th>
            <th scope="col">{translate('premium.free')}</th>
            <th scope="col">{translate('common.premium')}</th>
          </tr>
        </thead>
        <tbody>
          {featureRows.map(({ label, freeValue, premiumValue }) => (
            <tr key={label}>
              <th scope="row">{label}</th>
              <td>{freeValue}</td>
              <td>{premiumValue}</td>
            </tr>
          ))}
        </tbody>
      </table>
      <Banner icon={Smartphone} message={translate('premium.webNote')} />
      {!isSignedIn && <SignInPrompt message={translate('premium.signInPrompt')} />}
    </Screen>
  )
}
