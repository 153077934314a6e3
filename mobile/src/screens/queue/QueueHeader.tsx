import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useTvStatus } from '../../../../src/client/playback/useTvStatus'
import type { Queue } from '../../../../src/client/queue/useQueue'
import { useIsOnline, useSnapshot } from '../../../../src/client/room/useSnapshot'
import { useRoomNavigation } from '../../navigation/useRoomNavigation'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { MicVocalIcon, SearchIcon, TvIcon } from '../../ui/icons'
import { Text } from '../../ui/Text'
import { spacing } from '../../ui/theme'

export function QueueHeader({
  isEmpty,
  rotationNote
}: Pick<Queue, 'isEmpty' | 'rotationNote'>): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  const { onOpenSearch } = useRoomNavigation()
  const roomId = useSnapshot(({ room }) => room.id)
  const isOnline = useIsOnline()
  const tvStatus = useTvStatus()
  return (
    <View style={styles.header}>
      {!!tvStatus.hint && (
        <Banner icon={TvIcon} message={tvStatus.hint}>
          {tvStatus.canPair && (
            <View style={styles.buttons}>
              <Button
                variant="plain"
                isCompact
                label={translate('screens.moreOptions')}
                disabled={!isOnline}
                onPress={() => navigation.navigate('Screens')}
              />
              <Button
                variant="tinted"
                isCompact
                label={translate('room.pair.title')}
                disabled={!isOnline}
                onPress={() => navigation.navigate('PairTv', { roomId })}
              />
            </View>
          )}
        </Banner>
      )}
      {!isEmpty && !!rotationNote && (
        <Text variant="caption" isCentered>
          {rotationNote}
        </Text>
      )}
      {isEmpty && (
        <EmptyState icon={MicVocalIcon} message={translate('room.queue.empty')}>
          <Button
            icon={SearchIcon}
            label={translate('room.queue.findSong')}
            onPress={onOpenSearch}
          />
        </EmptyState>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, gap: spacing.sm },
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' }
})
