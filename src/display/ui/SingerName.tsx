import { clamp } from 'es-toolkit'
import type { ReactElement } from 'react'
import type { Singer } from './singer'

/** Hangul, CJK and the widest Latin letters, which are about twice as wide as the others. */
const WIDE_CHARACTERS = /[MWmw\u1100-\u11ff\u2e80-\ud7ff\uf900-\uffef]/g
/** The number of columns that fit on one line of the narrowest layout at a font size of 1rem. */
const COLUMNS_PER_LINE = 52
const FONT_SIZES_REM = { min: 2.3, twoLines: 3.4, max: 7.5 }

/** Fits `name` on one line while that keeps it large, and otherwise on two. */
function computeFontSizeRem(name: string): number {
  const columnCount = name.length + (name.match(WIDE_CHARACTERS)?.length ?? 0)
  const oneLineSizeRem = COLUMNS_PER_LINE / columnCount
  const twoLineSizeRem = clamp(2 * oneLineSizeRem, FONT_SIZES_REM.min, FONT_SIZES_REM.twoLines)
  return clamp(oneLineSizeRem, twoLineSizeRem, FONT_SIZES_REM.max)
}

/** The singer's name in their colour, as large as its length allows. */
export function SingerName({ singer: { name, color } }: { singer: Singer }): ReactElement {
  return (
    <bdi className="singer-name" style={{ color, fontSize: `${computeFontSizeRem(name)}rem` }}>
      {name}
    </bdi>
  )
}
