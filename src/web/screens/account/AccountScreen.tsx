import type { ReactNode } from 'react'
import { useAccount } from '../../../client/account/useAccount'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useLinkWithReturnPath } from '../../shell/return-path'
import { RefreshErrorBanner } from '../../ui/RefreshErrorBanner'
import { Screen } from '../../ui/Screen'
import { Section } from '../../ui/Section'
import { LinkRow, SettingsCard } from '../../ui/SettingsCard'
import { LanguageChips } from './LanguageChips'
import { ProfileCard } from './ProfileCard'
import { SessionCard } from './SessionCard'
import { SignInPrompt } from './SignInPrompt'

export function AccountScreen(): ReactNode {
  const translate = useTranslate()
  const account = useAccount()
  const privacyLink = useLinkWithReturnPath('/privacy')
  const termsLink = useLinkWithReturnPath('/terms')
  return (
    <Screen title={translate('account.title')} backHref="/">
      <RefreshErrorBanner state={account} />
      <ProfileCard account={account} />
      {!account.isSignedIn && <SignInPrompt message={translate('account.signInPrompt')} />}
      <Section title={translate('account.language')}>
        <LanguageChips />
      </Section>
      <Section title={translate('account.about')}>
        <SettingsCard>
          <LinkRow href={privacyLink.href} label={translate('account.privacy')} />
          <LinkRow href={termsLink.href} label={translate('account.terms')} />
        </SettingsCard>
      </Section>
      {account.user && <SessionCard />}
    </Screen>
  )
}
