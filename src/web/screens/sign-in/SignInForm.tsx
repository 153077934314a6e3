import { Info, Mail } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useSignIn } from '../../../client/session/useSignIn'
import { Banner } from '../../ui/Banner'
import { bindField } from '../../ui/bind-controls'
import { Button } from '../../ui/Button'
import { ConsentLine } from '../../ui/ConsentLine'
import { ErrorText } from '../../ui/ErrorText'
import { Form } from '../../ui/Form'
import { Hero } from '../../ui/Hero'
import { TextField } from '../../ui/TextField'

export function SignInForm({ returnPath }: { returnPath: string }): ReactNode {
  const translate = useTranslate()
  const form = useSignIn({ returnPath })

  if (form.sentMessage) {
    return (
      <>
        <Hero>
          <h2>{translate('common.signIn.sentTitle')}</h2>
          <p role="alert">{form.sentMessage}</p>
        </Hero>
        <ErrorText message={form.error} />
        <Button variant="tinted" isBusy={form.isSending} onClick={form.sendLink}>
          {translate('common.signIn.resend')}
        </Button>
        <Button variant="text" isCompact onClick={form.editEmail}>
          {translate('common.signIn.editEmail')}
        </Button>
      </>
    )
  }
  return (
    <>
      <Hero>
        <p>{translate('common.signIn.description')}</p>
      </Hero>
      <Form onSubmit={form.sendLink}>
        {form.guestNote && <Banner icon={Info} message={form.guestNote} />}
        <TextField
          {...bindField(form.email)}
          type="email"
          autoFocus
          autoComplete="email"
          placeholder={translate('common.signIn.emailPlaceholder')}
        />
        <TextField
          {...bindField(form.displayName)}
          autoComplete="given-name"
          autoCapitalize="words"
        />
        <ErrorText message={form.error} />
        <Button type="submit" variant="primary" icon={Mail} isBusy={form.isSending}>
          {translate('common.signIn.sendLink')}
        </Button>
      </Form>
      <ConsentLine />
    </>
  )
}
