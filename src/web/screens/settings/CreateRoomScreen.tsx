import type { ReactNode } from 'react'
import { useLocation } from 'wouter'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useCreateRoom } from '../../../client/settings/useCreateRoom'
import { useReturnPath } from '../../shell/return-path'
import { bindField } from '../../ui/bind-controls'
import { Button } from '../../ui/Button'
import { ErrorText } from '../../ui/ErrorText'
import { Form } from '../../ui/Form'
import { RoomPasswordField } from '../../ui/RoomPasswordField'
import { Screen } from '../../ui/Screen'
import { Section } from '../../ui/Section'
import { SettingsCard, SettingsDetail } from '../../ui/SettingsCard'
import { TextField } from '../../ui/TextField'
import type { RoomView } from '../room/useRoomNavigation'
import { SignInForm } from '../sign-in/SignInForm'
import { QueueRules } from './QueueRules'
import { ToggleRow } from './ToggleRow'

const NEW_ROOM_VIEW: RoomView = { sheet: 'invite' }

/** Opens the new room, unless Pair TV opened this page and passed its `returnPath`. */
export function CreateRoomScreen(): ReactNode {
  const translate = useTranslate()
  const [path, navigate] = useLocation()
  const returnPath = useReturnPath()
  const form = useCreateRoom({
    onCreated(roomId) {
      if (returnPath === '/') navigate(`/rooms/${roomId}`, { replace: true, state: NEW_ROOM_VIEW })
      else navigate(returnPath, { replace: true })
    }
  })
  return (
    <Screen title={translate('room.create.title')} backHref={returnPath}>
      {form.needsSignIn ? (
        <SignInForm returnPath={path} />
      ) : (
        <Form onSubmit={form.createRoom}>
          <TextField
            {...bindField(form.name)}
            autoFocus
            autoComplete="off"
            placeholder={translate('room.create.namePlaceholder')}
          />
          <QueueRules controls={form} />
          <Section title={translate('room.settings.accessSection')}>
            <SettingsCard>
              <ToggleRow toggle={form.passwordToggle} />
              {form.password && (
                <SettingsDetail>
                  <RoomPasswordField field={form.password} autoFocus />
                </SettingsDetail>
              )}
            </SettingsCard>
          </Section>
          <ErrorText message={form.error} />
          <Button type="submit" variant="primary" isBusy={form.isCreating}>
            {translate('room.create.submit')}
          </Button>
        </Form>
      )}
    </Screen>
  )
}
