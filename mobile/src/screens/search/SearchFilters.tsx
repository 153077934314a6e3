import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import type { Search } from '../../../../src/client/search/useSearch'
import { bindField } from '../../ui/bind-field'
import { Chip } from '../../ui/Chip'
import { IconButton } from '../../ui/IconButton'
import { ListMusicIcon, UserPlusIcon, XIcon } from '../../ui/icons'
import { Text } from '../../ui/Text'
import { TextField } from '../../ui/TextField'
import { spacing } from '../../ui/theme'

function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipRow}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  )
}

interface SearchFiltersProps {
  search: Search
  canAddFromPlaylist: boolean
}

export function SearchFilters({ search, canAddFromPlaylist }: SearchFiltersProps): ReactElement {
  const translate = useTranslate()
  const navigation = useNavigation()
  const [isEditingSinger, setIsEditingSinger] = useState(false)
  const { genres, singerName, approximateNote } = search
  const hasSingerField = isEditingSinger || singerName.value !== ''

  function clearSinger(): void {
    singerName.setValue('')
    setIsEditingSinger(false)
  }

  return (
    <View>
      <ChipRow>
        {genres.map(({ id, label, isSelected, onSelect }) => (
          <Chip key={id} label={label} isSelected={isSelected} onPress={onSelect} />
        ))}
      </ChipRow>
      <ChipRow>
        {canAddFromPlaylist && (
          <Chip
            icon={ListMusicIcon}
            label={translate('playlists.add.title')}
            onPress={() => navigation.navigate('AddFromPlaylist')}
          />
        )}
        <Chip
          icon={UserPlusIcon}
          label={translate('room.search.changeSinger')}
          isSelected={hasSingerField}
          onPress={hasSingerField ? clearSinger : () => setIsEditingSinger(true)}
        />
      </ChipRow>
      {hasSingerField && (
        <TextField
          {...bindField(singerName)}
          placeholder={translate('room.search.singerPlaceholder')}
          autoFocus={isEditingSinger}
          autoCapitalize="words"
          returnKeyType="done"
          trailing={
            <IconButton icon={XIcon} label={translate('phone.clearSinger')} onPress={clearSinger} />
          }
        />
      )}
      {!!approximateNote && (
        <Text variant="small" style={styles.note}>
          {approximateNote}
        </Text>
      )}
      {search.rows.length > 0 && (
        <Text variant="caption" style={styles.note}>
          {translate('room.search.attribution')}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  chipRow: { marginHorizontal: -spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
  note: { paddingTop: spacing.xs }
})
