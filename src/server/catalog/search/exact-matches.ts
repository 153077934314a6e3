import { listPhrases, truncatePhrase } from './search-document'
import type { SearchCursor } from './search-cursor'
import {
  START_POSITION,
  type IndexRow,
  type ScanPosition,
  type SearchIndex,
  type TermFilter
} from './search-index'
import type { SearchTerms } from './search-terms'

/** Fills a page in one query even when each video has two keys in the range. */
const SCAN_BATCH_SIZE = 64

/** A set of equally ranked results. The tiers of a query share no video. */
interface Tier {
  filter: TermFilter
  /** Any of these terms' ranges holds the whole tier. With none, the video table is scanned. */
  rangeTerms: string[]
  isDemoted: boolean
}

export interface Match {
  row: IndexRow
  cursor: SearchCursor
}

/** In rank order: the exact phrase, the same words in any order, videos that failed in rooms. */
function listTiers({ words, phraseTerm, wordTerms, genreTerms }: SearchTerms): Tier[] {
  const requiredTerms = [...wordTerms, ...genreTerms]
  const demotedTier = { filter: { requiredTerms }, rangeTerms: [], isDemoted: true }
  const phraseTier = {
    filter: { requiredTerms: [phraseTerm, ...genreTerms] },
    rangeTerms: [phraseTerm],
    isDemoted: false
  }
  const anyOrderTier = {
    filter: { requiredTerms, excludedTerm: phraseTerm },
    rangeTerms: requiredTerms,
    isDemoted: false
  }
  if (words.length === 0) return [anyOrderTier, demotedTier]
  return words.length === 1 ? [phraseTier, demotedTier] : [phraseTier, anyOrderTier, demotedTier]
}

/** A video can have several keys in a range. Only the first counts, on whichever page it falls. */
function isRepeatedVideo(row: IndexRow, rangeTerm: string): boolean {
  const prefix = truncatePhrase(rangeTerm)
  return listPhrases(row.segments).some(phrase => phrase.startsWith(prefix) && phrase < row.phrase)
}

async function* scanTier(
  index: SearchIndex,
  { filter, isDemoted }: Tier,
  rangeTerm: string | undefined,
  startPosition: ScanPosition
): AsyncGenerator<IndexRow> {
  let position: ScanPosition | undefined = startPosition
  while (position) {
    const rows: IndexRow[] = rangeTerm
      ? await index.scanPhrases(rangeTerm, filter, position, SCAN_BATCH_SIZE)
      : await index.scanVideos(isDemoted, filter, position, SCAN_BATCH_SIZE)
    for (const row of rows) {
      const isSkipped = rangeTerm && (row.isDemoted || isRepeatedVideo(row, rangeTerm))
      if (!isSkipped) yield row
    }
    position = rows[SCAN_BATCH_SIZE - 1]
  }
}

/** Yields the videos that have every term, in rank order. Reads only as far as the caller does. */
export async function* iterateExactMatches(
  index: SearchIndex,
  terms: SearchTerms,
  after: SearchCursor | null
): AsyncGenerator<Match> {
  for (const [tierIndex, tier] of listTiers(terms).entries()) {
    if (after && tierIndex < after.tierIndex) continue
    const tierCursor = after?.tierIndex === tierIndex ? after : null
    // A tier continues in the range in which it began, even if another has become smaller.
    const rangeTerm =
      tier.rangeTerms.find(term => term === tierCursor?.rangeTerm) ??
      (await index.findRarestTerm(tier.rangeTerms))
    for await (const row of scanTier(index, tier, rangeTerm, tierCursor ?? START_POSITION)) {
      yield { row, cursor: { tierIndex, rangeTerm, phrase: row.phrase, rowId: row.rowId } }
    }
  }
}
