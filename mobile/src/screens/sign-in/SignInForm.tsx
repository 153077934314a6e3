import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useSignIn } from '../../../../src/client/session/useSignIn'
import { PlatformSignInButton } from '../../sign-in/PlatformSignInButton'
import { Banner } from '../../ui/Banner'
import { bindField } from '../../ui/bind-field'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { ErrorText } from '../../ui/ErrorText'
import { InfoIcon, MailIcon } from '../../ui/icons'
import { Text } from '../../ui/Text'
import { TextField } from '../../ui/TextField'
import { useAnnouncement } from '../../ui/useAnnouncement'

export function SignInForm({ returnPath }: { returnPath?: string }): ReactElement {
  const translate = useTranslate()
  const form = useSignIn({ returnPath })
  useAnnouncement(form.sentMessage)

  if (form.sentMessage) {
    return (
      <EmptyState
        icon={MailIcon}
        title={translate('common.signIn.sentTitle')}
        message={form.sentMessage}
      >
        <ErrorText message={form.error} />
        <Button
          variant="tinted"
          isCompact
          label={translate('common.signIn.resend')}
          isLoading={form.isSending}
          onPress={form.sendLink}
        />
        <Button
          variant="plain"
          isCompact
          label={translate('common.signIn.editEmail')}
          onPress={form.editEmail}
        />
      </EmptyState>
    )
  }
  return (
    <>
      <Text variant="small">{translate('common.signIn.description')}</Text>
      {!!form.guestNote && <Banner icon={InfoIcon} message={form.guestNote} />}
      <TextField
        {...bindField(form.email)}
        placeholder={translate('common.signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.sendLink}
      />
      <TextField
        {...bindField(form.displayName)}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="send"
        onSubmitEditing={form.sendLink}
      />
      <ErrorText message={form.error} />
      <Button
        icon={MailIcon}
        label={translate('common.signIn.sendLink')}
        isLoading={form.isSending}
        onPress={form.sendLink}
      />
      <PlatformSignInButton />
    </>
  )
}
