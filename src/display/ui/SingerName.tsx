import type { ReactElement } from 'react'
import type { Singer } from './singer'

/** Hangul and CJK characters, which are about twice as wide as a Latin letter. */
const WIDE_CHARACTERS = /[\u1100-\u11ff\u2e80-\ud7ff\uf900-\uffef]/g

function selectSize(name: string): 'large' | 'medium' | 'small' {
  const columnCount = name.length + (name.match(WIDE_CHARACTERS)?.length ?? 0)
  if (columnCount <= 8) return 'large'
  return columnCount <= 13 ? 'medium' : 'small'
}

/** The singer's name in their colour, as large as its length allows. */
export function SingerName({ singer }: { singer: Singer }): ReactElement {
  return (
    <bdi className={`singer-name is-${selectSize(singer.name)}`} style={{ color: singer.color }}>
      {singer.name}
    </bdi>
  )
}
