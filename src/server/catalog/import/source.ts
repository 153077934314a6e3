import type { Genre } from '../../../shared/protocol/catalog'

export type SourceKind = 'channel' | 'playlist' | 'query'

export interface Source {
  kind: SourceKind
  /** A channel id, `@handle` or `user/name`; a playlist id; or the text of a query. */
  reference: string
  /** Added to the genres of each of the source's videos. */
  genre: Genre | null
}

export function describeSource({ kind, reference }: Source): string {
  return `${kind} "${reference}"`
}
