import { ListMusic, LogOut, Settings, Tv, UserPlus } from 'lucide-react'
import type { ReactNode } from 'react'
import { useLocation } from 'wouter'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useLeaveRoom } from '../../../client/room/useLeaveRoom'
import { useIsOnline, usePermission, useSnapshot } from '../../../client/room/useSnapshot'
import { useLinkWithReturnPath } from '../../shell/return-path'
import { ButtonRow, LinkRow, SettingsCard } from '../../ui/SettingsCard'
import { Sheet } from '../../ui/Sheet'
import { openRoomSheet } from './useRoomNavigation'

export function RoomMenuSheet({ onClose }: { onClose: () => void }): ReactNode {
  const translate = useTranslate()
  const [, navigate] = useLocation()
  const roomName = useSnapshot(({ room }) => room.name) ?? ''
  const isOnline = useIsOnline()
  const canManageDisplays = usePermission('manageDisplays')
  const canConfigure = usePermission('configureRoom')
  const playlistsLink = useLinkWithReturnPath('/playlists')
  const leaveRoom = useLeaveRoom({ onLeft: () => navigate('/', { replace: true }) })
  return (
    <Sheet title={roomName} onClose={onClose}>
      <SettingsCard>
        <ButtonRow
          icon={UserPlus}
          label={translate('room.invite.title')}
          onClick={() => openRoomSheet('invite')}
        />
        {canManageDisplays && (
          <ButtonRow
            icon={Tv}
            label={translate('screens.title')}
            onClick={() => openRoomSheet('screens')}
          />
        )}
        {canConfigure && (
          <ButtonRow
            icon={Settings}
            label={translate('room.settings.title')}
            onClick={() => openRoomSheet('settings')}
          />
        )}
        <LinkRow
          icon={ListMusic}
          label={translate('common.home.playlists')}
          href={playlistsLink.href}
        />
        <ButtonRow
          icon={LogOut}
          label={translate('room.leave.open')}
          isDestructive
          disabled={!isOnline}
          onClick={leaveRoom}
        />
      </SettingsCard>
    </Sheet>
  )
}
