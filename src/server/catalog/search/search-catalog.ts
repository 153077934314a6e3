import type { VideoPage } from '../../../shared/protocol/catalog'
import { normalizeSearchText } from '../../../shared/search-text'
import { pickVideoFields } from '../video-model'
import type { VideoQuery } from '../video-search'
import { findClosestMatches } from './closest-matches'
import { iterateExactMatches, type Match } from './exact-matches'
import { decodeCursor, encodeCursor } from './search-cursor'
import type { SearchIndex } from './search-index'
import { parseSearchTerms } from './search-terms'

const PAGE_SIZE = 30

export async function searchCatalog(
  index: SearchIndex,
  { q: query = '', genre, cursor }: VideoQuery
): Promise<VideoPage> {
  const terms = parseSearchTerms(query, genre)
  const hasOnlySymbols =
    terms.words.length === 0 && query.split(' ').some(token => token && !normalizeSearchText(token))
  if (hasOnlySymbols) return { videos: [], nextCursor: null, isApproximate: false }

  const matches: Match[] = []
  const after = cursor ? decodeCursor(cursor) : null
  for await (const match of iterateExactMatches(index, terms, after)) {
    matches.push(match)
    if (matches.length > PAGE_SIZE) break
  }

  if (matches.length === 0 && !after) {
    const rows = await findClosestMatches(index, terms, PAGE_SIZE)
    return { videos: rows.map(pickVideoFields), nextCursor: null, isApproximate: rows.length > 0 }
  }
  const lastMatch = matches.length > PAGE_SIZE ? matches[PAGE_SIZE - 1] : undefined
  return {
    videos: matches.slice(0, PAGE_SIZE).map(match => pickVideoFields(match.row)),
    nextCursor: lastMatch ? encodeCursor(lastMatch.cursor) : null,
    isApproximate: false
  }
}
