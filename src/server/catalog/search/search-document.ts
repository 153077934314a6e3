import { compact, uniq } from 'es-toolkit'
import type { Genre } from '../../../shared/protocol/catalog'
import { KARAOKE_KEYWORD } from '../../../shared/search-query'
import { normalizeSearchText } from '../../../shared/search-text'

/** In code points. The `catalog_phrases` columns reserve four bytes for each. */
const MAX_PHRASE_LENGTH = 24
const MAX_SEGMENTS_LENGTH = 500

/** The punctuation between a title's song name, artist and labels. */
const SEGMENT_SEPARATOR = /\s[-/]\s|[–—|｜•·"“”()[\]【】「」]/
const APOSTROPHES = /['’]/g
const HANGUL_PATTERN = /\p{Script=Hangul}/u

/** What the index knows of a video, here the pop song `Mira Vale - Lanterns (Karaoke)`. */
export interface SearchDocument {
  /** `mira vale|lanterns|#pop` */
  segments: string
  /** ` mira vale lanterns #pop `: with a space on each side of every word. */
  searchText: string
}

/** A genre is indexed as a word that no query can spell. */
export function getGenreTag(genre: Genre): string {
  return `#${genre}`
}

/** Omits "karaoke", which makes that word optional in titles and in queries. */
export function splitSearchWords(text: string): string[] {
  return compact(normalizeSearchText(text).split(' ')).filter(word => word !== KARAOKE_KEYWORD)
}

/** `acdc` for `AC/DC`, `l amour` for `L'amour`, and Korean names without their optional spaces. */
function listAlternateSpellings(segment: string): string[] {
  const spellings = segment.split(/\s+/).flatMap(token => {
    const parts = splitSearchWords(token.replace(APOSTROPHES, ' '))
    return parts.length > 1 ? [parts.join(''), parts.join(' ')] : []
  })
  if (HANGUL_PATTERN.test(segment)) spellings.push(splitSearchWords(segment).join(''))
  return spellings
}

function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('')
}

export function createSearchDocument(title: string, genreTags: string[]): SearchDocument {
  if (!title) return { segments: '', searchText: '' }
  const rawSegments = title.split(SEGMENT_SEPARATOR)
  const titleSegments = compact(rawSegments.map(segment => splitSearchWords(segment).join(' ')))
  const titleText = ` ${titleSegments.join(' ')} `
  const spellings = uniq(rawSegments.flatMap(listAlternateSpellings)).filter(
    spelling => !titleText.includes(` ${spelling} `)
  )
  const textSegments = truncateText([...titleSegments, ...spellings].join('|'), MAX_SEGMENTS_LENGTH)
  const segments = compact([textSegments, ...genreTags]).join('|')
  return { segments, searchText: ` ${segments.replaceAll('|', ' ')} ` }
}

export function truncatePhrase(phrase: string): string {
  return truncateText(phrase, MAX_PHRASE_LENGTH)
}

/**
 * Returns a video's index keys: its text from each word onwards, and each segment alone. A segment
 * sorts before every longer key that starts with it, so a whole song or artist name ranks first.
 */
export function listPhrases(segments: string): string[] {
  const words = compact(segments.split(/[| ]/))
  const suffixes = words.map((_word, index) => words.slice(index).join(' '))
  const phrases = [...compact(segments.split('|')), ...suffixes]
  return uniq(phrases.map(phrase => truncatePhrase(`${phrase} `)))
}
