import { Search as SearchIcon, X } from 'lucide-react'
import { useId, useRef, type ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { Search } from '../../../client/search/useSearch'
import { ErrorText } from '../../ui/ErrorText'
import { IconButton } from '../../ui/IconButton'
import { Spinner } from '../../ui/Spinner'
import styles from './Search.module.css'

export function SearchField({
  query,
  isRefreshing
}: Pick<Search, 'query' | 'isRefreshing'>): ReactNode {
  const translate = useTranslate()
  const inputRef = useRef<HTMLInputElement>(null)
  const errorId = useId()

  function clearQuery(): void {
    query.setValue('')
    inputRef.current?.focus()
  }

  return (
    <>
      <form
        role="search"
        className={styles.field}
        onSubmit={event => {
          event.preventDefault()
          // Closes the on-screen keyboard, which covers the results.
          inputRef.current?.blur()
        }}
      >
        {isRefreshing ? <Spinner size={20} /> : <SearchIcon size={20} />}
        <input
          ref={inputRef}
          type="search"
          dir="auto"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect="off"
          aria-label={query.label}
          aria-describedby={query.error ? errorId : undefined}
          placeholder={translate('room.search.queryPlaceholder')}
          value={query.value}
          onChange={event => query.setValue(event.target.value)}
        />
        {query.value && (
          <IconButton icon={X} label={translate('room.search.clear')} onClick={clearQuery} />
        )}
      </form>
      <ErrorText id={errorId} message={query.error} />
    </>
  )
}
