/** Removes spaces and hyphens, and maps lower-case and full-width characters to upper-case ASCII. */
export function normalizeCode(typedCode: string): string {
  return typedCode
    .normalize('NFKC')
    .replace(/[\s\u200b-\u2015\u2212-]/g, '')
    .toUpperCase()
}

/** Formats `ABCD2345` as `ABCD 2345`. */
export function formatPairCode(pairCode: string): string {
  return `${pairCode.slice(0, 4)} ${pairCode.slice(4)}`
}
