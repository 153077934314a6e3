// PLACEHOLDER
export function AddFromPlaylistSheet(): null {
  return null
}
