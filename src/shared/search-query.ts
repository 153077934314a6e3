import { TEXT_LENGTHS } from './limits'
import { isInRange, normalizeText } from './protocol/validation'

export const KARAOKE_KEYWORD = 'karaoke'

/** Tracking parameters and the text that apps share around a link exceed the typed-query limit. */
const MAX_LINK_QUERY_LENGTH = 1000
const LINK_PATTERN = /https?:\/\/|youtube(-nocookie)?\.com\/|youtu\.be\/|vnd\.youtube:/i

export function containsLink(text: string): boolean {
  return LINK_PATTERN.test(text)
}

/** True when the server accepts `query`, which must be normalized with `normalizeText`. */
export function isValidSearchQuery(query: string): boolean {
  const length = Array.from(query).length
  return containsLink(query)
    ? length <= MAX_LINK_QUERY_LENGTH
    : isInRange(length, TEXT_LENGTHS.searchQuery)
}

/** Adds "karaoke" unless the query has it, holds a link, is invalid or would become too long. */
export function appendKaraokeKeyword(typedQuery: string): string {
  const query = normalizeText(typedQuery)
  const hasKeyword = query.normalize('NFKC').toLowerCase().includes(KARAOKE_KEYWORD)
  if (hasKeyword || containsLink(query) || !isValidSearchQuery(query)) return query
  const extendedQuery = `${query} ${KARAOKE_KEYWORD}`
  return isValidSearchQuery(extendedQuery) ? extendedQuery : query
}
