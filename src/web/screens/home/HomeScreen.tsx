import { CircleUserRound, ListMusic, LogIn, Mail, Plus } from 'lucide-react'
import type { ReactNode } from 'react'
import { useHome } from '../../../client/home/useHome'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { ButtonLink } from '../../ui/Button'
import { HeaderBar } from '../../ui/HeaderBar'
import { IconLink } from '../../ui/IconButton'
import { LoadBoundary } from '../../ui/LoadBoundary'
import { Mark } from '../../ui/Mark'
import { PageHeading } from '../../ui/PageHeading'
import { PremiumBadge } from '../../ui/PremiumBadge'
import { Page } from '../../ui/Screen'
import { LinkRow, SettingsCard } from '../../ui/SettingsCard'
import styles from './HomeScreen.module.css'
import { RecentRooms } from './RecentRooms'

export function HomeScreen(): ReactNode {
  const translate = useTranslate()
  const home = useHome()
  const header = (
    <HeaderBar>
      <Mark size={44} />
      <strong className={`truncate ${styles.brand}`}>{translate('common.appName')}</strong>
      <IconLink
        icon={CircleUserRound}
        variant="filled"
        label={translate('common.home.account')}
        href="/account"
      />
    </HeaderBar>
  )
  return (
    <Page header={header}>
      <div className={styles.greeting}>
        {home.isPremium && <PremiumBadge />}
        <PageHeading title={home.greeting} />
        <p>{translate('common.tagline')}</p>
      </div>
      <div className={styles.buttons}>
        <ButtonLink variant="primary" icon={Plus} href="/rooms/new">
          {translate('common.home.createRoom')}
        </ButtonLink>
        <ButtonLink icon={LogIn} href="/join">
          {translate('common.home.join')}
        </ButtonLink>
      </div>
      <SettingsCard>
        <LinkRow icon={ListMusic} label={translate('common.home.playlists')} href="/playlists" />
        {!home.isSignedIn && (
          <LinkRow icon={Mail} label={translate('common.signIn.title')} href="/sign-in" />
        )}
      </SettingsCard>
      <LoadBoundary state={home}>
        <RecentRooms rows={home.recentRooms} />
      </LoadBoundary>
    </Page>
  )
}
