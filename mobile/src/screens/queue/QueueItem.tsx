import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import {
  BUTTON_ACTION_IDS,
  type EntryActionId,
  type QueueRow
} from '../../../../src/client/queue/queue-rows'
import { Badge } from '../../ui/Badge'
import { Button } from '../../ui/Button'
import { DragHandle } from '../../ui/DragHandle'
import { IconButton } from '../../ui/IconButton'
import { EllipsisIcon } from '../../ui/icons'
import { SongRow } from '../../ui/SongRow'
import { Text } from '../../ui/Text'
import { colors, spacing } from '../../ui/theme'

const STATUS_COLORS: Partial<Record<QueueRow['status'], string>> = {
  playing: colors.success,
  pending: colors.warning,
  rejected: colors.danger,
  unavailable: colors.danger
}
const MOVE_ACTION_IDS: EntryActionId[] = ['moveUp', 'moveDown']

interface QueueItemProps {
  row: QueueRow
  isDisabled: boolean
  onAction: (entryId: string, actionId: EntryActionId) => void
}

export const QueueItem = memo(function QueueItem({
  row,
  isDisabled,
  onAction
}: QueueItemProps): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  const { id: entryId, title } = row
  const buttonActions = row.actions.filter(action => BUTTON_ACTION_IDS.includes(action.id))
  const moveActions = row.actions.filter(action => MOVE_ACTION_IDS.includes(action.id))

  const details = (
    <>
      <Text variant="captionLabel" color={row.singerColor}>
        {row.singerName}
      </Text>
      {row.isOwn && <Badge label={translate('common.you')} color={colors.accent} />}
      <Badge label={row.statusLabel} color={STATUS_COLORS[row.status]} />
      {!!row.waitLabel && <Text variant="caption">{row.waitLabel}</Text>}
    </>
  )
  const footer = buttonActions.length > 0 && (
    <View style={styles.footer}>
      {buttonActions.map(({ id, label, isDestructive }) => (
        <Button
          key={id}
          variant={isDestructive ? 'secondary' : 'tinted'}
          isCompact
          label={label}
          accessibilityHint={title}
          disabled={isDisabled}
          onPress={() => onAction(entryId, id)}
          style={styles.button}
        />
      ))}
    </View>
  )
  const dragHandle = moveActions.length > 0 && (
    <DragHandle
      label={translate('room.queue.dragHandle', { title })}
      disabled={isDisabled}
      actions={moveActions}
      onAction={actionId => onAction(entryId, actionId)}
    />
  )
  return (
    <SongRow
      title={title}
      thumbUrl={row.thumbUrl}
      isHighlighted={row.isOwn}
      details={details}
      trailing={
        <IconButton
          icon={EllipsisIcon}
          label={translate('room.queue.actionsFor', { title })}
          disabled={isDisabled}
          onPress={() => navigation.navigate('EntryMenu', { entryId })}
        />
      }
      dragHandle={dragHandle}
      footer={footer}
    />
  )
})

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingEnd: spacing.xs
  },
  button: { flexGrow: 1 }
})
