import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useTvStatus, type TvConnectionState } from '../../../../src/client/playback/useTvStatus'
import type { RoomScreenState } from '../../../../src/client/room/useRoomScreen'
import { CastButton } from '../../cast/CastButton'
import { Header } from '../../ui/Header'
import { IconButton } from '../../ui/IconButton'
import { EllipsisIcon, UserPlusIcon } from '../../ui/icons'
import { Text } from '../../ui/Text'
import { colors, commonStyles, MAX_BAR_FONT_SCALE, radii, spacing } from '../../ui/theme'
import { useLayout } from '../../ui/useLayout'

const TV_STATE_COLORS: Record<TvConnectionState, string> = {
  notConnected: colors.textSecondary,
  connected: colors.success,
  offline: colors.danger,
  waitingForKey: colors.warning
}

export function RoomHeader({ room }: { room: RoomScreenState }): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  const tvStatus = useTvStatus()
  // The room menu also has Invite, so a narrow header gives that space to the room's name.
  const { isNarrow } = useLayout()
  const subtitle = (
    <View style={styles.status}>
      <View style={[styles.indicator, { backgroundColor: TV_STATE_COLORS[tvStatus.state] }]} />
      <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={commonStyles.fill}>
        {tvStatus.label}
      </Text>
    </View>
  )
  return (
    <Header title={room.roomName} subtitle={subtitle}>
      {room.isHost && <CastButton />}
      {!isNarrow && (
        <IconButton
          icon={UserPlusIcon}
          label={translate('room.invite.open')}
          onPress={() => navigation.navigate('Invite')}
        />
      )}
      <IconButton
        icon={EllipsisIcon}
        variant="filled"
        label={translate('room.menu')}
        onPress={() => navigation.navigate('RoomMenu')}
      />
    </Header>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  indicator: { width: 8, height: 8, borderRadius: radii.capsule }
})
