export const accountErrors = {
  invalidEmail: 'Enter an email address such as name@example.com',
  signInLinkInvalid: 'This sign-in link has expired or was already used. Ask for a new one.',
  invalidPlaylistName: 'Enter a playlist name of {{min}} to {{max}} characters',
  playlistNotFound: 'Playlist not found',
  playlistLimitReached: 'Playlist limit reached ({{limit}})',
  playlistFull: 'Playlist full ({{limit}})'
}
