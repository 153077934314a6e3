import { Cast, Tv } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useTvStatus } from '../../../client/playback/useTvStatus'
import { useSnapshot } from '../../../client/room/useSnapshot'
import { Banner } from '../../ui/Banner'
import { ButtonLink } from '../../ui/Button'
import { IconButton } from '../../ui/IconButton'
import { openRoomSheet } from '../room/useRoomNavigation'

export function TvBanner(): ReactNode {
  const translate = useTranslate()
  const roomId = useSnapshot(({ room }) => room.id)
  const { hint, canPair } = useTvStatus()
  if (!hint) return null
  return (
    <Banner icon={Tv} message={hint}>
      {canPair && (
        <>
          <ButtonLink variant="tinted" isCompact href={`/pair?roomId=${roomId}`}>
            {translate('room.pair.title')}
          </ButtonLink>
          <IconButton
            icon={Cast}
            label={translate('screens.moreOptions')}
            onClick={() => openRoomSheet('screens')}
          />
        </>
      )}
    </Banner>
  )
}
