import { uniq } from 'es-toolkit'
import type { Genre } from '../../../shared/protocol/catalog'
import { KARAOKE_KEYWORD } from '../../../shared/search-query'
import { getGenreTag, splitSearchWords } from './search-document'

/**
 * A term matches from the start of a word. With a trailing space (`love `) it must also end where
 * a word ends; without one (`lov`) it is a prefix.
 */
export interface SearchTerms {
  words: string[]
  /** The words in the typed order, as one term. */
  phraseTerm: string
  /** One term for each word that a title must have. */
  wordTerms: string[]
  genreTerms: string[]
}

export function parseSearchTerms(query: string, genre?: Genre): SearchTerms {
  const words = splitSearchWords(query)
  const wordTerms = words.map((word, index) => (index < words.length - 1 ? `${word} ` : word))
  // A user who is still typing "karaoke" keeps the results of the preceding words.
  const isTypingKeyword = words.length > 1 && KARAOKE_KEYWORD.startsWith(words.at(-1) ?? '')
  return {
    words,
    phraseTerm: words.join(' '),
    wordTerms: uniq(isTypingKeyword ? wordTerms.slice(0, -1) : wordTerms),
    genreTerms: genre ? [`${getGenreTag(genre)} `] : []
  }
}
