import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { PairTv } from '../../../client/pairing/usePairTv'
import { bindField } from '../../ui/bind-controls'
import { Button } from '../../ui/Button'
import { Form } from '../../ui/Form'
import { NoticeBanner } from '../../ui/NoticeBanner'
import { TextField } from '../../ui/TextField'
import { TvIllustration } from './TvIllustration'

export function PairCodeForm({ pairing }: { pairing: PairTv }): ReactNode {
  const translate = useTranslate()
  return (
    <Form onSubmit={pairing.submitCode}>
      <TvIllustration codeLabel={<span aria-hidden>•••• ••••</span>} />
      <p className="centered">{pairing.instructions}</p>
      <TextField
        {...bindField(pairing.code)}
        isCode
        hint={translate('web.pairHint')}
        placeholder={translate('room.pair.codePlaceholder')}
      />
      <NoticeBanner notice={pairing.notice} />
      <Button type="submit" variant="primary" isBusy={pairing.isLookingUp}>
        {translate('room.pair.submitCode')}
      </Button>
    </Form>
  )
}
