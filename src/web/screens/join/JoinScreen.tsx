import type { ReactNode } from 'react'
import { useLocation } from 'wouter'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useJoin } from '../../../client/join/useJoin'
import { bindField } from '../../ui/bind-controls'
import { Button } from '../../ui/Button'
import { ConsentLine } from '../../ui/ConsentLine'
import { Form } from '../../ui/Form'
import { Hero } from '../../ui/Hero'
import { NoticeBanner } from '../../ui/NoticeBanner'
import { RoomPasswordField } from '../../ui/RoomPasswordField'
import { Screen } from '../../ui/Screen'
import { TextField } from '../../ui/TextField'

export function JoinScreen({ linkCode }: { linkCode?: string }): ReactNode {
  const translate = useTranslate()
  const [, navigate] = useLocation()
  const form = useJoin({
    linkCode,
    onJoined: roomId => navigate(`/rooms/${roomId}`, { replace: true }),
    onPairTv: pairCode => navigate(`/pair/${pairCode}`)
  })
  return (
    <Screen title={translate('room.join.title')} backHref="/">
      <Hero>
        <h2>{translate('common.home.welcome')}</h2>
        <p>{translate('room.join.description')}</p>
      </Hero>
      <Form onSubmit={form.joinRoom}>
        {form.code && (
          <TextField
            {...bindField(form.code)}
            isCode
            autoFocus
            placeholder={translate('room.join.codePlaceholder')}
          />
        )}
        {form.displayName && (
          <TextField
            {...bindField(form.displayName)}
            hint={translate('room.join.namePlaceholder')}
            autoFocus={!form.code}
            autoComplete="given-name"
            autoCapitalize="words"
            enterKeyHint="go"
          />
        )}
        {form.password && <RoomPasswordField field={form.password} autoFocus />}
        <NoticeBanner notice={form.notice} />
        <Button type="submit" variant="primary" isBusy={form.isJoining}>
          {translate('room.join.submit')}
        </Button>
      </Form>
      <ConsentLine />
    </Screen>
  )
}
