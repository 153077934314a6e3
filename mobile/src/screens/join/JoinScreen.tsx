import { useState, type ReactElement } from 'react'
import { Keyboard } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useJoin } from '../../../../src/client/join/useJoin'
import type { RootScreenProps } from '../../navigation/routes'
import { createOpenRoomAction } from '../../navigation/stack-actions'
import { bindField } from '../../ui/bind-field'
import { Button } from '../../ui/Button'
import { CodeField } from '../../ui/CodeField'
import { ConsentLine } from '../../ui/ConsentLine'
import { Header } from '../../ui/Header'
import { ScanLineIcon } from '../../ui/icons'
import { NoticeBanner } from '../../ui/NoticeBanner'
import { RoomPasswordField } from '../../ui/RoomPasswordField'
import { QrScanner } from '../../ui/scanner/QrScanner'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'
import { TextField } from '../../ui/TextField'
import { colors } from '../../ui/theme'

export function JoinScreen({ navigation, route }: RootScreenProps<'Join'>): ReactElement {
  const translate = useTranslate()
  const [isScanning, setIsScanning] = useState(false)
  const form = useJoin({
    linkCode: route.params?.code,
    onJoined: roomId => navigation.dispatch(createOpenRoomAction(roomId)),
    onPairTv: pairCode => navigation.replace('PairTv', { pairCode }),
    onCodeScanned: () => setIsScanning(false)
  })

  function startScanning(): void {
    Keyboard.dismiss()
    setIsScanning(true)
  }

  const footer = (
    <>
      <NoticeBanner notice={form.notice} />
      <Button
        label={translate('room.join.submit')}
        isLoading={form.isJoining}
        onPress={form.joinRoom}
      />
    </>
  )
  return (
    <Screen header={<Header title={translate('room.join.title')} />} footer={footer}>
      {isScanning ? (
        <QrScanner hint={translate('room.join.scanHint')} onScan={form.handleScannedText} />
      ) : (
        <Text color={colors.textSecondary}>{translate('room.join.description')}</Text>
      )}
      {form.code && !isScanning && (
        <Button
          variant="tinted"
          icon={ScanLineIcon}
          label={translate('room.join.scan')}
          onPress={startScanning}
        />
      )}
      {form.code && (
        <CodeField
          {...bindField(form.code)}
          placeholder={translate('room.join.codePlaceholder')}
          returnKeyType="go"
          onSubmitEditing={form.joinRoom}
        />
      )}
      {form.displayName && (
        <TextField
          {...bindField(form.displayName)}
          hint={translate('room.join.namePlaceholder')}
          autoFocus={!form.code}
          autoComplete="given-name"
          autoCapitalize="words"
          returnKeyType="go"
          onSubmitEditing={form.joinRoom}
        />
      )}
      {form.password && (
        <RoomPasswordField
          {...bindField(form.password)}
          autoFocus
          onSubmitEditing={form.joinRoom}
        />
      )}
      <ConsentLine />
    </Screen>
  )
}
