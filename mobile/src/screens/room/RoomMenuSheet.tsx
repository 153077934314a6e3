import type { ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useLeaveRoom } from '../../../../src/client/room/useLeaveRoom'
import { useIsOnline, usePermission, useSnapshot } from '../../../../src/client/room/useSnapshot'
import type { RootScreenProps } from '../../navigation/routes'
import { ListMusicIcon, LogOutIcon, SettingsIcon, TvIcon, UserPlusIcon } from '../../ui/icons'
import { ListRow } from '../../ui/ListRow'
import { MenuRow } from '../../ui/MenuRow'
import { RowGroup } from '../../ui/RowGroup'
import { Sheet } from '../../ui/Sheet'
import { Text } from '../../ui/Text'
import { colors } from '../../ui/theme'

export function RoomMenuSheet({ navigation }: RootScreenProps<'RoomMenu'>): ReactElement {
  const translate = useTranslate()
  const room = useSnapshot(snapshot => snapshot.room)
  const isOnline = useIsOnline()
  const canManageDisplays = usePermission('manageDisplays')
  const canConfigure = usePermission('configureRoom')
  const leaveRoom = useLeaveRoom({ onLeft: navigation.popToTop })
  return (
    <Sheet title={room?.name ?? translate('room.menu')}>
      <RowGroup>
        <MenuRow
          icon={UserPlusIcon}
          title={translate('room.invite.title')}
          trailing={<Text variant="time">{room?.code}</Text>}
          onPress={() => navigation.navigate('Invite')}
        />
        {canManageDisplays && (
          <MenuRow
            icon={TvIcon}
            title={translate('screens.title')}
            onPress={() => navigation.navigate('Screens')}
          />
        )}
        {canConfigure && (
          <MenuRow
            icon={SettingsIcon}
            title={translate('room.settings.title')}
            onPress={() => navigation.navigate('HostSettings')}
          />
        )}
        <MenuRow
          icon={ListMusicIcon}
          title={translate('common.home.playlists')}
          onPress={() => navigation.navigate('Playlists')}
        />
        <ListRow
          icon={LogOutIcon}
          color={colors.danger}
          title={translate('room.leave.open')}
          disabled={!isOnline}
          onPress={leaveRoom}
        />
      </RowGroup>
    </Sheet>
  )
}
