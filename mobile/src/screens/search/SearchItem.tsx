import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { SearchRow } from '../../../../src/client/search/useSearchRows'
import { Badge } from '../../ui/Badge'
import { IconButton } from '../../ui/IconButton'
import { CheckIcon, ListPlusIcon, PlusIcon } from '../../ui/icons'
import { SongRow } from '../../ui/SongRow'
import { Text } from '../../ui/Text'
import { colors } from '../../ui/theme'

interface SearchItemProps {
  row: SearchRow
  canSave: boolean
  onAdd: (videoId: string) => void
}

export const SearchItem = memo(function SearchItem({
  row,
  canSave,
  onAdd
}: SearchItemProps): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  const details = (
    <>
      <Text variant="time">{row.durationLabel}</Text>
      {!!row.queuedLabel && <Badge label={row.queuedLabel} color={colors.success} />}
    </>
  )
  const buttons = (
    <>
      {canSave && (
        <IconButton
          icon={ListPlusIcon}
          label={translate('playlists.save.title')}
          accessibilityHint={row.title}
          onPress={() => navigation.navigate('SaveSong', { videoId: row.id })}
        />
      )}
      <IconButton
        icon={row.addState === 'added' ? CheckIcon : PlusIcon}
        variant="tinted"
        label={row.addAccessibilityLabel}
        aria-busy={row.addState === 'adding'}
        disabled={!row.canAdd}
        onPress={() => onAdd(row.id)}
      />
    </>
  )
  return <SongRow title={row.title} thumbUrl={row.thumbUrl} details={details} trailing={buttons} />
})
