import { ChevronLeft, Ellipsis, UserPlus } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useTvStatus, type TvConnectionState } from '../../../client/playback/useTvStatus'
import { HeaderBar } from '../../ui/HeaderBar'
import { IconButton, IconLink } from '../../ui/IconButton'
import { PageHeading } from '../../ui/PageHeading'
import { getToneColor, type Tone } from '../../ui/tone'
import styles from './RoomHeader.module.css'
import { openRoomSheet } from './useRoomNavigation'

const TV_STATE_TONES: Record<TvConnectionState, Tone> = {
  notConnected: 'neutral',
  connected: 'success',
  offline: 'danger',
  waitingForKey: 'warning'
}

export function RoomHeader({ roomName }: { roomName: string }): ReactNode {
  const translate = useTranslate()
  const tvStatus = useTvStatus()
  return (
    <HeaderBar>
      <IconLink icon={ChevronLeft} label={translate('common.home.title')} href="/" />
      <div className={styles.text}>
        <PageHeading title={roomName} className={`truncate ${styles.title}`} />
        <p role="status" className={`truncate ${styles.status}`}>
          <span
            className={styles.indicator}
            style={{ background: getToneColor(TV_STATE_TONES[tvStatus.state]) }}
          />
          {tvStatus.label}
        </p>
      </div>
      <IconButton
        icon={UserPlus}
        label={translate('room.invite.open')}
        onClick={() => openRoomSheet('invite')}
      />
      <IconButton
        icon={Ellipsis}
        variant="filled"
        label={translate('room.menu')}
        onClick={() => openRoomSheet('menu')}
      />
    </HeaderBar>
  )
}
