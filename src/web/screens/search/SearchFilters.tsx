import { ListMusic, UserPlus } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { Search } from '../../../client/search/useSearch'
import { bindField } from '../../ui/bind-controls'
import { Chip } from '../../ui/Chip'
import { TextField } from '../../ui/TextField'
import { openRoomSheet } from '../room/useRoomNavigation'
import styles from './Search.module.css'

export function SearchFilters({ search }: { search: Search }): ReactNode {
  const translate = useTranslate()
  const [isEditingSinger, setIsEditingSinger] = useState(false)
  const { genres, singerName } = search
  const hasSingerField = isEditingSinger || singerName.value !== ''

  function toggleSingerField(): void {
    singerName.setValue('')
    setIsEditingSinger(!hasSingerField)
  }

  return (
    <div className={styles.filters}>
      <div role="group" aria-label={translate('room.search.genresLabel')} className={styles.chips}>
        {genres.map(({ id, label, isSelected, onSelect }) => (
          <Chip key={id} isSelected={isSelected} onClick={onSelect}>
            {label}
          </Chip>
        ))}
      </div>
      <div className={styles.chips}>
        <Chip icon={ListMusic} onClick={() => openRoomSheet('addFromPlaylist')}>
          {translate('playlists.add.title')}
        </Chip>
        <Chip icon={UserPlus} isSelected={hasSingerField} onClick={toggleSingerField}>
          {translate('room.search.changeSinger')}
        </Chip>
      </div>
      {hasSingerField && (
        <TextField
          {...bindField(singerName)}
          placeholder={translate('room.search.singerPlaceholder')}
          autoFocus={isEditingSinger}
          autoCapitalize="words"
          autoComplete="off"
        />
      )}
    </div>
  )
}
