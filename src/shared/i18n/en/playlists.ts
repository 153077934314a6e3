export const playlists = {
  title: 'Playlists',
  ownSection: 'Your playlists',
  followedSection: 'Following',
  new: 'New',
  newTitle: 'New playlist',
  nameLabel: 'Playlist name',
  create: 'Create playlist',
  empty: 'Create a playlist to keep the songs you love to sing.',
  signInPrompt: 'Sign in to keep playlists. You come straight back here.',
  usage: '{{usedCount}} of {{playlistCount}} playlists · up to {{songCount}} songs each',
  songCount_one: '{{count}} song',
  songCount_other: '{{count}} songs',
  followerCount_one: '{{count}} follower',
  followerCount_other: '{{count}} followers',
  owner: 'By {{name}}',
  public: 'Public',
  private: 'Private',
  follow: 'Follow',
  unfollow: 'Unfollow',
  limit: {
    free: 'You have used all {{limit}} free playlists. Premium has room for {{premiumLimit}}.',
    lapsed:
      'Your playlists are kept, but you can create another only when you have fewer than {{limit}}.',
    premium: 'You have used all {{limit}} playlists. Delete one to create another.'
  },
  full: {
    free: 'This playlist is full. A free playlist holds {{limit}} songs; with Premium, {{premiumLimit}}.',
    premium: 'This playlist is full at {{limit}} songs. Remove one to save another.'
  },
  deletion: {
    label: 'Delete {{name}}',
    title: 'Delete “{{name}}”?',
    message: 'It also disappears for anyone who follows it. This cannot be undone.',
    confirm: 'Delete',
    done: 'Playlist deleted'
  },
  detail: {
    title: 'Playlist',
    songs: 'Songs',
    rename: 'Rename playlist',
    publicDescription: 'Anyone can find and follow it, and see your name',
    emptyOwn: 'In a room, save songs here from Search or the queue.',
    emptyOther: 'There are no songs here yet. Follow the playlist to find it later.',
    notFound: 'This playlist was deleted or is now private.',
    unavailableNote: 'No longer on YouTube',
    openPlaylists: 'Go to Playlists',
    removed: 'Song removed',
    actions: {
      moveUp: 'Move up',
      moveDown: 'Move down',
      remove: 'Remove from playlist'
    }
  },
  add: {
    title: 'Add from playlist',
    all: 'Add all to room',
    allShort: 'Add all',
    allLabel: 'Add all from {{name}}',
    song: 'Add to room',
    songLabel: 'Add {{title}}',
    target: 'You are in {{roomName}}',
    noRoom: 'Join a room to add these songs to its queue.',
    empty: 'Save songs from Search, or follow a public playlist, and they will be here.',
    added_one: 'Added {{count}} song',
    added_other: 'Added {{count}} songs',
    sentForApproval_one: 'Sent {{count}} song for approval',
    sentForApproval_other: 'Sent {{count}} songs for approval',
    skipped: '{{skippedCount}} skipped: over the room’s limit or unavailable.'
  },
  browse: {
    title: 'Public playlists',
    description: 'Follow what other people sing',
    queryLabel: 'Search by name',
    empty: 'Nobody has shared a playlist yet. Make one of yours public.',
    noResults: 'No public playlist has that name. Try fewer words.'
  },
  save: {
    title: 'Save to playlist',
    newPlaylistHint: 'The song is saved to the new playlist.',
    saved: 'Saved to {{name}}',
    duplicate: 'Already in {{name}}'
  },
  recap: {
    save: 'Save as playlist',
    open: 'Open playlist',
    saved: 'Saved as “{{name}}”',
    truncated_one: 'Your playlists hold {{limit}} songs, so the last song was left out.',
    truncated_other: 'Your playlists hold {{limit}} songs, so the last {{count}} were left out.'
  }
}
