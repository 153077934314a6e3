import type { Source } from './source'

/**
 * Imported in this order: the queries fill every genre within seconds, then the channels supply
 * the bulk. A query costs up to 4 searches and a channel about 800 units.
 */
export const DEFAULT_SOURCES: Source[] = [
  { kind: 'query', reference: 'pop hits karaoke', genre: 'pop' },
  { kind: 'query', reference: 'love ballad karaoke', genre: 'ballad' },
  { kind: 'query', reference: 'karaoke bolero trữ tình', genre: 'bolero' },
  { kind: 'query', reference: 'classic rock karaoke', genre: 'rock' },
  { kind: 'query', reference: 'hip hop rap karaoke', genre: 'rap' },
  { kind: 'query', reference: 'k-pop karaoke easy lyrics', genre: 'k-pop' },
  { kind: 'query', reference: 'kids songs nursery rhymes karaoke', genre: 'kids' },
  { kind: 'query', reference: 'karaoke nhạc trẻ ballad', genre: 'ballad' },
  { kind: 'query', reference: 'karaoke nhạc thiếu nhi', genre: 'kids' },
  // Hiếu Organ
  { kind: 'channel', reference: 'UCWEYgC77_ZlbDxStQyzOwfA', genre: 'bolero' },
  // Stingray Karaoke
  { kind: 'channel', reference: 'UCYi9TC1HC_U2kaRAK6I4FSQ', genre: null },
  // Party Tyme Karaoke
  { kind: 'channel', reference: 'UCWLqO9ztz16a_Ko4YB9PnFQ', genre: null },
  // Zoom Karaoke
  { kind: 'channel', reference: 'UCrk8mp-ugqtAbjif6JARjlw', genre: null },
  // Vocal-Star Karaoke
  { kind: 'channel', reference: 'UCgTrJ_j4rlHyBUlAnU1cHYg', genre: null },
  // KY Karaoke
  { kind: 'channel', reference: 'UCDqaUIUSJP5EVMEI178Zfag', genre: 'k-pop' }
]
