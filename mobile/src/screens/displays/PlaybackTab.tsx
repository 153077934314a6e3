import { noop } from 'es-toolkit'
import type { ReactElement } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import type { InAppDisplay } from '../../../../src/client/displays/useInAppDisplay'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useNowPlaying } from '../../../../src/client/playback/useNowPlaying'
import type { QueueRow } from '../../../../src/client/queue/queue-rows'
import { useQueue } from '../../../../src/client/queue/useQueue'
import { useSingerNotices } from '../../../../src/client/room/useSingerNotices'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { MicVocalIcon, SearchIcon, VolumeXIcon } from '../../ui/icons'
import { NoticeBanner } from '../../ui/NoticeBanner'
import { SongRow } from '../../ui/SongRow'
import { Text } from '../../ui/Text'
import { commonStyles, spacing } from '../../ui/theme'
import { NowPlayingDock } from '../playback/NowPlayingDock'

interface PlaybackTabProps {
  display: InAppDisplay
  onOpenSearch: () => void
}

/** The playback controls and the queue. It offers only actions that need no sheet or alert. */
export function PlaybackTab({ display, onOpenSearch }: PlaybackTabProps): ReactElement {
  const translate = useTranslate()
  const queue = useQueue({ onOpenSearch, onUpgrade: noop })
  const { notice } = useNowPlaying()
  const { unavailableNotice } = useSingerNotices({ onOpenSearch })

  function renderRow(row: QueueRow): ReactElement {
    const details = (
      <>
        <Text variant="captionLabel" color={row.singerColor}>
          {row.singerName}
        </Text>
        <Text variant="caption">{row.waitLabel ?? row.statusLabel}</Text>
      </>
    )
    const approvalButtons = row.status === 'pending' && (
      <View style={[commonStyles.row, styles.approval]}>
        {(['approve', 'reject'] as const).map(actionId => (
          <Button
            key={actionId}
            variant={actionId === 'approve' ? 'tinted' : 'secondary'}
            isCompact
            label={translate(`room.queue.actions.${actionId}`)}
            accessibilityHint={row.title}
            disabled={queue.isDisabled}
            onPress={() => queue.runEntryAction(row.id, actionId)}
            style={styles.approvalButton}
          />
        ))}
      </View>
    )
    return (
      <SongRow
        title={row.title}
        thumbUrl={row.thumbUrl}
        details={details}
        footer={approvalButtons}
        isHighlighted={row.isOwn}
      />
    )
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.dock}>
        <NowPlayingDock />
      </View>
      <NoticeBanner notice={notice} />
      <NoticeBanner notice={unavailableNotice} />
      {display.isSecondary && (
        <Banner icon={VolumeXIcon} message={translate('screens.device.secondaryNote')}>
          <Button
            variant="tinted"
            isCompact
            label={translate('screens.setPrimary')}
            disabled={queue.isDisabled}
            onPress={display.makePrimary}
          />
        </Banner>
      )}
    </View>
  )
  const findButton = (
    <Button icon={SearchIcon} label={translate('room.queue.findSong')} onPress={onOpenSearch} />
  )
  return (
    <FlatList
      data={[...queue.pendingRows, ...queue.queuedRows]}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        queue.isEmpty ? (
          <EmptyState icon={MicVocalIcon} message={translate('room.queue.empty')}>
            {findButton}
          </EmptyState>
        ) : (
          findButton
        )
      }
      contentContainerStyle={commonStyles.listContent}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  // Cancels the margins that the dock has above the tab bar.
  dock: { marginHorizontal: -spacing.md, marginBottom: -spacing.sm },
  approval: { flexWrap: 'wrap', marginTop: spacing.sm },
  approvalButton: { flexGrow: 1 }
})
