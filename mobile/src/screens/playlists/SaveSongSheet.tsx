// PLACEHOLDER
export function SaveSongSheet(): null {
  return null
}
