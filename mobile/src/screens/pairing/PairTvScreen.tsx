import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { usePairTv } from '../../../../src/client/pairing/usePairTv'
import type { RootScreenProps } from '../../navigation/routes'
import { createOpenRoomAction } from '../../navigation/stack-actions'
import { bindField } from '../../ui/bind-field'
import { Button } from '../../ui/Button'
import { CodeField } from '../../ui/CodeField'
import { EmptyState } from '../../ui/EmptyState'
import { Header } from '../../ui/Header'
import { TvIcon } from '../../ui/icons'
import { LoadingState } from '../../ui/LoadingState'
import { QrScanner } from '../../ui/scanner/QrScanner'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'
import { PairConfirmationCard } from './PairConfirmationCard'
import { PairTvFooter } from './PairTvFooter'

export function PairTvScreen({ navigation, route }: RootScreenProps<'PairTv'>): ReactElement {
  const translate = useTranslate()
  const currentRoomId = route.params?.roomId
  const pairing = usePairTv({
    roomId: currentRoomId,
    linkPairCode: route.params?.pairCode,
    onPaired: roomId => navigation.dispatch(createOpenRoomAction(roomId)),
    onSignIn: returnPath => navigation.navigate('SignIn', { returnPath }),
    onCreateRoom: () => navigation.navigate('CreateRoom', { isForPairing: true }),
    onJoinRoom: code => navigation.replace('Join', { code })
  })
  const { step, notice, confirmation } = pairing
  const hasFooter = step === 'input' || step === 'confirm'

  return (
    <Screen
      header={<Header title={translate('room.pair.title')} />}
      footer={hasFooter && <PairTvFooter pairing={pairing} />}
    >
      {step === 'loading' && <LoadingState />}
      {step === 'refused' && notice && (
        <EmptyState icon={TvIcon} message={notice.message}>
          {notice.actions.map(({ label, onSelect }) => (
            <Button key={label} label={label} onPress={onSelect} />
          ))}
        </EmptyState>
      )}
      {step === 'input' && (
        <>
          <Text isCentered>{pairing.instructions}</Text>
          <QrScanner hint={translate('room.pair.scanHint')} onScan={pairing.handleScannedText} />
          <CodeField
            {...bindField(pairing.code)}
            placeholder={translate('room.pair.codePlaceholder')}
            returnKeyType="go"
            onSubmitEditing={pairing.submitCode}
          />
          {!!currentRoomId && (
            <Button
              variant="plain"
              isCompact
              label={translate('screens.moreOptions')}
              onPress={() => navigation.dispatch(createOpenRoomAction(currentRoomId, 'Screens'))}
            />
          )}
        </>
      )}
      {step === 'confirm' && confirmation && <PairConfirmationCard confirmation={confirmation} />}
    </Screen>
  )
}
