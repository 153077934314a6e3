import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useCreateRoom } from '../../../../src/client/settings/useCreateRoom'
import type { RootScreenProps } from '../../navigation/routes'
import { createOpenRoomAction } from '../../navigation/stack-actions'
import { useDiscardConfirmation } from '../../navigation/useDiscardConfirmation'
import { bindField } from '../../ui/bind-field'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { ErrorText } from '../../ui/ErrorText'
import { Header } from '../../ui/Header'
import { MicVocalIcon } from '../../ui/icons'
import { RoomPasswordField } from '../../ui/RoomPasswordField'
import { RowGroup } from '../../ui/RowGroup'
import { Screen } from '../../ui/Screen'
import { SectionTitle } from '../../ui/SectionTitle'
import { TextField } from '../../ui/TextField'
import { commonStyles } from '../../ui/theme'
import { QueueRules } from './QueueRules'
import { ToggleRow } from './ToggleRow'

export function CreateRoomScreen({
  navigation,
  route
}: RootScreenProps<'CreateRoom'>): ReactElement {
  const translate = useTranslate()
  const form = useCreateRoom({
    onCreated(roomId) {
      if (route.params?.isForPairing) navigation.popTo('PairTv', { roomId }, { merge: true })
      else navigation.dispatch(createOpenRoomAction(roomId, 'Invite'))
    }
  })
  useDiscardConfirmation(!!form.name.value || !!form.password?.value)
  const header = <Header title={translate('room.create.title')} />

  if (form.needsSignIn) {
    return (
      <Screen header={header}>
        <EmptyState icon={MicVocalIcon} message={translate('phone.signInToHost')}>
          <Button
            label={translate('common.signIn.title')}
            onPress={() => navigation.navigate('SignIn', { returnPath: '/rooms/new' })}
          />
        </EmptyState>
      </Screen>
    )
  }

  const footer = (
    <>
      <ErrorText message={form.error} />
      <Button
        label={translate('room.create.submit')}
        isLoading={form.isCreating}
        onPress={form.createRoom}
      />
    </>
  )
  return (
    <Screen header={header} footer={footer}>
      <TextField
        {...bindField(form.name)}
        placeholder={translate('room.create.namePlaceholder')}
        autoFocus
        returnKeyType="done"
      />
      <QueueRules controls={form} />
      <SectionTitle>{translate('room.settings.accessSection')}</SectionTitle>
      <RowGroup>
        <ToggleRow toggle={form.passwordToggle} />
        {form.password && (
          <View style={commonStyles.cardContent}>
            <RoomPasswordField {...bindField(form.password)} autoFocus />
          </View>
        )}
      </RowGroup>
    </Screen>
  )
}
