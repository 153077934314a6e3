// PLACEHOLDER
export function InAppDisplayScreen(): null {
  return null
}
