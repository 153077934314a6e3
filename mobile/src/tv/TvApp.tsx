// PLACEHOLDER
export function TvApp(): null {
  return null
}
