import { isEqual } from 'es-toolkit'
import { useLayoutEffect, useMemo, useRef } from 'react'

function reuseEqualRows<Row extends { id: string }>(previousRows: Row[], rows: Row[]): Row[] {
  const previousRowsById = new Map(previousRows.map(row => [row.id, row]))
  const nextRows = rows.map(row => {
    const previousRow = previousRowsById.get(row.id)
    return previousRow && isEqual(previousRow, row) ? previousRow : row
  })
  const isUnchanged =
    nextRows.length === previousRows.length &&
    nextRows.every((row, index) => row === previousRows[index])
  return isUnchanged ? previousRows : nextRows
}

/** Keeps the identity of each unchanged row, and of an unchanged list, for memoized components. */
export function useStableRows<Row extends { id: string }>(rows: Row[]): Row[] {
  const previousRowsRef = useRef(rows)
  const stableRows = useMemo(() => reuseEqualRows(previousRowsRef.current, rows), [rows])
  useLayoutEffect(() => {
    previousRowsRef.current = stableRows
  })
  return stableRows
}
