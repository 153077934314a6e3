import { Tv } from 'lucide-react'
import type { ReactNode } from 'react'
import { useLocation, useSearchParams } from 'wouter'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { usePairTv } from '../../../client/pairing/usePairTv'
import { useLinkWithReturnPath } from '../../shell/return-path'
import { Button } from '../../ui/Button'
import { Screen } from '../../ui/Screen'
import { EmptyState, LoadingState } from '../../ui/StateMessage'
import { PairCodeForm } from './PairCodeForm'
import { PairConfirmationForm } from './PairConfirmationForm'

export function PairTvScreen({ linkPairCode }: { linkPairCode?: string }): ReactNode {
  const translate = useTranslate()
  const [, navigate] = useLocation()
  const [searchParams] = useSearchParams()
  const roomId = searchParams.get('roomId') ?? undefined
  const pairing = usePairTv({
    roomId,
    linkPairCode,
    onPaired: pairedRoomId => navigate(`/rooms/${pairedRoomId}`, { replace: true }),
    onSignIn: useLinkWithReturnPath('/sign-in').openPage,
    onCreateRoom: useLinkWithReturnPath('/rooms/new').openPage,
    onJoinRoom: roomCode => navigate(`/join/${roomCode}`)
  })
  const { step, notice, confirmation } = pairing
  return (
    <Screen
      title={translate('room.pair.title')}
      backHref={roomId ? `/rooms/${encodeURIComponent(roomId)}` : '/'}
    >
      {step === 'loading' && <LoadingState />}
      {step === 'refused' && notice && (
        <EmptyState icon={Tv} message={notice.message}>
          {notice.actions.map(({ label, onSelect }) => (
            <Button key={label} variant="primary" onClick={onSelect}>
              {label}
            </Button>
          ))}
        </EmptyState>
      )}
      {step === 'input' && <PairCodeForm pairing={pairing} />}
      {step === 'confirm' && confirmation && (
        <PairConfirmationForm confirmation={confirmation} notice={notice} />
      )}
    </Screen>
  )
}
