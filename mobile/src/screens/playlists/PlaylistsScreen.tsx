// PLACEHOLDER
export function PlaylistsScreen(): null {
  return null
}
