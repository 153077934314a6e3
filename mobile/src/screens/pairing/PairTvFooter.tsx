import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { PairTv } from '../../../../src/client/pairing/usePairTv'
import { Button } from '../../ui/Button'
import { TvIcon } from '../../ui/icons'
import { NoticeBanner } from '../../ui/NoticeBanner'

export function PairTvFooter({ pairing }: { pairing: PairTv }): ReactElement {
  const translate = useTranslate()
  const { notice, confirmation } = pairing
  return (
    <>
      <NoticeBanner notice={notice} />
      {confirmation ? (
        <>
          <Button
            icon={TvIcon}
            label={translate('room.pair.connect')}
            isLoading={confirmation.isConnecting}
            onPress={confirmation.connectTv}
          />
          <Button
            variant="plain"
            isCompact
            label={translate('common.cancel')}
            disabled={confirmation.isConnecting}
            onPress={confirmation.cancelPairing}
          />
        </>
      ) : (
        <Button
          label={translate('room.pair.submitCode')}
          isLoading={pairing.isLookingUp}
          onPress={pairing.submitCode}
        />
      )}
    </>
  )
}
