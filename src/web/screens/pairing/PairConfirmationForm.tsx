import { Tv } from 'lucide-react'
import type { ReactNode } from 'react'
import type { Notice } from '../../../client/action'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { PairConfirmation } from '../../../client/pairing/usePairTv'
import { Button } from '../../ui/Button'
import { Form } from '../../ui/Form'
import { NoticeBanner } from '../../ui/NoticeBanner'
import { Section } from '../../ui/Section'
import { RadioRow, SettingsCard } from '../../ui/SettingsCard'
import { TvIllustration } from './TvIllustration'

interface PairConfirmationFormProps {
  confirmation: PairConfirmation
  notice: Notice | null
}

export function PairConfirmationForm({
  confirmation,
  notice
}: PairConfirmationFormProps): ReactNode {
  const translate = useTranslate()
  const { roomChoices, isConnecting } = confirmation
  return (
    <Form onSubmit={confirmation.connectTv}>
      <TvIllustration codeLabel={confirmation.pairCodeLabel} />
      <div role="alert" className="stack centered">
        <h2>{confirmation.question}</h2>
        <p className="secondary-text">{translate('room.pair.confirmHint')}</p>
      </div>
      {roomChoices.length > 0 && (
        <Section title={translate('room.pair.chooseRoom')}>
          <SettingsCard>
            {roomChoices.map(({ id, ...choice }) => (
              <RadioRow key={id} groupName="room" {...choice} />
            ))}
          </SettingsCard>
        </Section>
      )}
      <NoticeBanner notice={notice} />
      <Button type="submit" variant="primary" icon={Tv} isBusy={isConnecting}>
        {translate('room.pair.connect')}
      </Button>
      <Button variant="text" isCompact disabled={isConnecting} onClick={confirmation.cancelPairing}>
        {translate('common.cancel')}
      </Button>
    </Form>
  )
}
