// PLACEHOLDER
export function CastButton(): null {
  return null
}
