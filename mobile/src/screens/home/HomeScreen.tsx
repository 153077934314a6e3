import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useHome } from '../../../../src/client/home/useHome'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { Button } from '../../ui/Button'
import { IconButton } from '../../ui/IconButton'
import {
  ChevronRightIcon,
  CircleUserRoundIcon,
  ListMusicIcon,
  PlusIcon,
  ScanLineIcon
} from '../../ui/icons'
import { IconTile } from '../../ui/IconTile'
import { ListRow } from '../../ui/ListRow'
import { Mark } from '../../ui/Mark'
import { PremiumBadge } from '../../ui/PremiumBadge'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'
import { colors, commonStyles, spacing } from '../../ui/theme'
import { RecentRooms } from './RecentRooms'

export function HomeScreen(): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  const home = useHome()
  return (
    <Screen>
      <View style={commonStyles.row}>
        <Mark size={40} />
        <Text variant="subtitle" color={colors.accent} style={commonStyles.fill}>
          {translate('common.appName')}
        </Text>
        <IconButton
          icon={CircleUserRoundIcon}
          variant="filled"
          label={translate('common.home.account')}
          onPress={() => navigation.navigate('Account')}
        />
      </View>
      <View style={styles.greeting}>
        {home.isPremium && <PremiumBadge />}
        <Text role="heading" variant="title">
          {home.greeting}
        </Text>
        <Text color={colors.textSecondary}>{translate('common.tagline')}</Text>
      </View>
      <View style={styles.buttons}>
        <Button
          icon={PlusIcon}
          label={translate('common.home.createRoom')}
          onPress={() => navigation.navigate('CreateRoom')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={ScanLineIcon}
          label={translate('common.home.join')}
          onPress={() => navigation.navigate('Join')}
          style={styles.button}
        />
      </View>
      <ListRow
        aria-label={translate('common.home.playlists')}
        title={translate('common.home.playlists')}
        description={translate('phone.playlistsHint')}
        leading={<IconTile icon={ListMusicIcon} />}
        trailing={<ChevronRightIcon color={colors.textSecondary} size={20} />}
        onPress={() => navigation.navigate('Playlists')}
        style={commonStyles.card}
      />
      <RecentRooms home={home} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'flex-start', gap: spacing.xs, paddingVertical: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 }
})
