import type { ReactElement } from 'react'
import { Linking } from 'react-native'
import { useAccount } from '../../../../src/client/account/useAccount'
import { useLanguageOptions } from '../../../../src/client/account/useLanguageOptions'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useClient } from '../../../../src/client/useClient'
import { Header } from '../../ui/Header'
import { ExternalLinkIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { RefreshErrorBanner } from '../../ui/RefreshErrorBanner'
import { RowGroup } from '../../ui/RowGroup'
import { Screen } from '../../ui/Screen'
import { SectionTitle } from '../../ui/SectionTitle'
import { colors } from '../../ui/theme'
import { ProfileCard } from './ProfileCard'
import { RadioRow } from './RadioRow'
import { SessionCard } from './SessionCard'
import { SignInPrompt } from './SignInPrompt'

const LEGAL_PAGE_NAMES = ['privacy', 'terms'] as const

export function AccountScreen(): ReactElement {
  const translate = useTranslate()
  const { platform, showError } = useClient()
  const account = useAccount()
  const languageOptions = useLanguageOptions()
  return (
    <Screen header={<Header title={translate('account.title')} />}>
      <RefreshErrorBanner state={account} />
      <ProfileCard account={account} />
      {!account.isSignedIn && (
        <SignInPrompt message={translate('account.signInPrompt')} returnPath="/account" />
      )}
      <SectionTitle>{translate('account.language')}</SectionTitle>
      <RowGroup>
        {languageOptions.map(({ language, label, isSelected, onSelect }) => (
          <RadioRow
            key={String(language)}
            title={label}
            isSelected={isSelected}
            onPress={onSelect}
          />
        ))}
      </RowGroup>
      <SectionTitle>{translate('account.about')}</SectionTitle>
      <RowGroup>
        {LEGAL_PAGE_NAMES.map(pageName => (
          <ListRow
            key={pageName}
            role="link"
            title={translate(`account.${pageName}`)}
            trailing={<ExternalLinkIcon color={colors.textSecondary} size={20} />}
            onPress={() => Linking.openURL(`${platform.serverUrl}/${pageName}`).catch(showError)}
          />
        ))}
      </RowGroup>
      {account.user && <SessionCard />}
    </Screen>
  )
}
