import { TEXT_LENGTHS } from '../../shared/limits'
import { GENRES, type Genre } from '../../shared/protocol/catalog'
import { normalizeText } from '../../shared/protocol/validation'
import { isValidSearchQuery } from '../../shared/search-query'
import type { TextField } from '../forms/useTextField'
import { useDebouncedValue } from '../hooks/useDebouncedValue'
import { useTranslate } from '../i18n/useTranslate'
import { useClient } from '../useClient'
import { useStore } from '../useStore'
import { useAddSong, type AddSongControls } from './useAddSong'
import { useSearchRows, type SearchRow } from './useSearchRows'
import { useVideoResults, type VideoResults } from './useVideoResults'

const SEARCH_DEBOUNCE_MS = 250

export interface GenreChip {
  id: Genre
  label: string
  isSelected: boolean
  onSelect: () => void
}

export interface Search extends VideoResults, AddSongControls {
  /** Set no maximum length on the input, because a pasted link can be long. */
  query: TextField
  genres: GenreChip[]
  rows: SearchRow[]
  /** Set when the search has finished without results. */
  emptyMessage: string | null
}

/** Without a valid query it browses the catalogue, or the selected genre. */
export function useSearch(): Search {
  const { roomDraft } = useClient()
  const translate = useTranslate()
  const searchText = useStore(roomDraft, draft => draft.searchText)
  const genre = useStore(roomDraft, draft => draft.genre)
  const query = useDebouncedValue(normalizeText(searchText), SEARCH_DEBOUNCE_MS)
  const isQueryValid = isValidSearchQuery(query)
  const { videos, ...results } = useVideoResults(isQueryValid ? query : '', genre)
  const rows = useSearchRows(videos)
  const addSongControls = useAddSong()

  const isEmpty = results.status === 'ready' && !results.isRefreshing && rows.length === 0
  return {
    ...results,
    ...addSongControls,
    query: {
      label: translate('room.search.queryLabel'),
      value: searchText,
      error:
        query && !isQueryValid
          ? translate('errors.invalidSearchQuery', TEXT_LENGTHS.searchQuery)
          : null,
      setValue: value => roomDraft.updateState({ searchText: value })
    },
    genres: GENRES.map(id => ({
      id,
      label: translate(`room.search.genres.${id}`),
      isSelected: id === genre,
      onSelect: () => roomDraft.updateState({ genre: id === genre ? null : id })
    })),
    rows,
    emptyMessage: isEmpty
      ? translate(isQueryValid ? 'room.search.noResults' : 'room.search.emptyCatalog')
      : null
  }
}
