import { sortBy, uniq } from 'es-toolkit'
import type { IndexRow, SearchIndex, WeightedTerm } from './search-index'
import type { SearchTerms } from './search-terms'

const MIN_STEM_LENGTH = 4
const MAX_WORD_COUNT = 12
/** Candidates come from the rarest terms, until their ranges hold this many rows. */
const TARGET_CANDIDATE_COUNT = 1000

/** The start of a word, which survives most misspellings. */
function getStem(word: string): string {
  const characters = Array.from(word)
  return characters.slice(0, Math.max(MIN_STEM_LENGTH, Math.ceil(characters.length / 2))).join('')
}

/** A whole word scores 4, with its stem. Adjacent words score more, also when written as one. */
function listWeightedTerms(words: string[]): WeightedTerm[] {
  return words.flatMap((word, index) => {
    const terms = [
      { term: `${word} `, weight: 2 },
      { term: getStem(word), weight: 2 }
    ]
    const nextWord = words[index + 1]
    if (nextWord) {
      terms.push({ term: `${word} ${getStem(nextWord)}`, weight: 1 })
      terms.push({ term: `${word}${nextWord} `, weight: 7 })
    }
    return terms
  })
}

/** Returns the titles that share the most words with the query, for when none has all of them. */
export async function findClosestMatches(
  index: SearchIndex,
  { words, genreTerms }: SearchTerms,
  limit: number
): Promise<IndexRow[]> {
  if (words.length === 0) return []
  const weightedTerms = listWeightedTerms(words.slice(0, MAX_WORD_COUNT))
  // `Y.M.C.A.` for a title that has `YMCA`.
  if (words.length > 2) weightedTerms.push({ term: words.join(''), weight: 4 * words.length })

  const ranges = await index.estimateRangeSizes(uniq(weightedTerms.map(({ term }) => term)))
  const rangeTerms: string[] = []
  let sampledRowCount = 0
  for (const { term, rowCount } of sortBy(ranges, ['rowCount'])) {
    if (sampledRowCount >= TARGET_CANDIDATE_COUNT) break
    rangeTerms.push(term)
    sampledRowCount += rowCount
  }
  return index.rankCandidates(rangeTerms, weightedTerms, { requiredTerms: genreTerms }, limit)
}
