import type { playlists as english } from '../en/playlists'

export const playlists: typeof english = {}
