import type { ReactNode } from 'react'
import { Link } from 'wouter'
import { useTranslate } from '../../client/i18n/useTranslate'
import { useLinkWithReturnPath } from '../shell/return-path'

export function ConsentLine(): ReactNode {
  const translate = useTranslate()
  const termsLink = useLinkWithReturnPath('/terms')
  const privacyLink = useLinkWithReturnPath('/privacy')
  return (
    <p className="secondary-text centered">
      {translate('web.consent.introduction')}{' '}
      <Link href={termsLink.href}>{translate('account.terms')}</Link>{' '}
      {translate('web.consent.conjunction')}{' '}
      <Link href={privacyLink.href}>{translate('account.privacy')}</Link>.
    </p>
  )
}
