export const room = {
  menu: 'Room menu',
  rejoin: 'Join again',
  tabs: {
    queue: 'Queue',
    search: 'Search',
    members: 'Members'
  },
  roles: {
    host: 'Host',
    moderator: 'Moderator',
    guest: 'Guest'
  },
  create: {
    title: 'Create room',
    nameLabel: 'Room name',
    namePlaceholder: 'Friday night',
    submit: 'Create room'
  },
  join: {
    title: 'Join a room',
    description: 'Pick songs from your phone. No account needed.',
    codeLabel: 'Room code',
    codePlaceholder: 'ABC234',
    nameLabel: 'Your name',
    namePlaceholder: 'Shown on the TV when you sing',
    passwordLabel: 'Password',
    passwordRequired: 'This room has a password. Ask the host for it.',
    submit: 'Join',
    scan: 'Scan QR code',
    scanHint: 'Point the camera at the room’s QR code',
    invalidCode: 'Enter the {{length}}-character room code, or paste the invite link',
    pairCodeEntered: 'That code connects a TV. To join, ask the host for the room code.',
    unrelatedQr: 'That is not a Songround QR code. Scan the invite, or type the room code.'
  },
  invite: {
    open: 'Invite',
    title: 'Invite friends',
    description: 'Scan the QR code or type the room code. No app needed.',
    codeLabel: 'Room code',
    qrLabel: 'QR code to join the room',
    share: 'Share invite',
    copyLink: 'Copy link',
    linkCopied: 'Link copied',
    shareMessage: 'Sing with us in “{{roomName}}” on Songround (code {{roomCode}}): {{joinUrl}}',
    passwordNote: 'Guests also need the room’s password.',
    lockedNote: 'The room is locked, so nobody new can join.'
  },
  leave: {
    open: 'Leave room',
    title: 'Leave this room?',
    message: 'Your waiting songs will be taken out of the queue.',
    hostMessage:
      'Your waiting songs will be taken out of the queue. The room stays open, and you are its host when you return.',
    confirm: 'Leave'
  },
  alerts: {
    youAreNext: "You're next",
    songChanged: 'Up next: {{singerName}} – {{title}}',
    approved: '“{{title}}” was approved',
    rejected: '“{{title}}” was not approved',
    unavailable: '“{{title}}” could not be played',
    promoted: 'You are now a moderator'
  },
  queue: {
    empty: 'No songs yet. Find one to sing.',
    findSong: 'Find a song',
    sections: {
      playing: 'Now playing',
      pending: 'Waiting for approval ({{songCount}})',
      queued: 'Coming up ({{songCount}})',
      finished: 'Recently finished'
    },
    statuses: {
      pending: 'Pending',
      queued: 'Queued',
      playing: 'Playing',
      played: 'Played',
      skipped: 'Skipped',
      rejected: 'Rejected',
      cancelled: 'Cancelled',
      unavailable: 'Unavailable'
    },
    actions: {
      approve: 'Approve',
      reject: 'Reject',
      moveToTop: 'Move to top',
      moveUp: 'Move up',
      moveDown: 'Move down',
      cancel: 'Remove from queue',
      findVersion: 'Find another version'
    },
    actionsFor: 'Options for {{title}}',
    dragHandle: 'Reorder {{title}}',
    pendingCount_one: '{{count}} song waiting for approval',
    pendingCount_other: '{{count}} songs waiting for approval',
    cancelTitle: 'Remove this song from the queue?',
    noWait: 'Next',
    wait: 'In about {{duration}}',
    moved: 'Moved to position {{position}}',
    rotationNote: 'Rotation is on: singers take turns.',
    movedUnderRotation: 'Moved. Rotation still decides whose turn it is.'
  },
  search: {
    queryLabel: 'Search songs',
    queryPlaceholder: 'Song, artist or YouTube link',
    clear: 'Clear search',
    genresLabel: 'Genres',
    genres: {
      pop: 'Pop',
      ballad: 'Ballad',
      bolero: 'Bolero',
      rock: 'Rock',
      rap: 'Rap',
      'k-pop': 'K-pop',
      kids: 'Kids'
    },
    changeSinger: 'Add for someone else',
    singerLabel: 'Singer of the next song you add',
    singerPlaceholder: 'You, a friend or a duet',
    add: 'Add',
    added: 'Added',
    addedToQueue: 'Added to the queue',
    sentForApproval: 'Sent for approval',
    alreadyQueued: 'Already queued',
    approximate: 'No title has every word. These are the closest.',
    noResults: 'No songs found. Try other words, or paste a YouTube link.',
    emptyCatalog: 'No songs here yet. Search by name, or paste a YouTube link.',
    loadMore: 'Show more',
    searchLive: 'Search YouTube for more',
    noLiveResults: 'YouTube has nothing more for this search.',
    attribution: 'Videos from YouTube'
  },
  playback: {
    title: 'Now playing',
    play: 'Play',
    pause: 'Pause',
    skip: 'Skip',
    replay: 'Replay',
    volume: 'Volume',
    progress: 'Song progress',
    paused: 'Paused',
    score: 'Score: {{score}}',
    noRatings: 'No ratings',
    remote: 'the TV remote',
    deviceVolumeNote: 'Change the volume with the buttons on the device that is playing.',
    phases: {
      idle: 'Nothing playing',
      upNext: 'Up next',
      video: 'Now singing',
      rating: 'Rating'
    },
    commands: {
      pause: 'Paused by {{name}}',
      skip: 'Skipped by {{name}}',
      replay: 'Replayed by {{name}}'
    },
    pauseReasons: {
      displayBackgrounded:
        'Songround is in the background on the host’s device. The song continues when they return.',
      repeatedUnavailable:
        '{{videoCount}} videos in a row could not be played, so the queue is paused. Check that the TV opened Songround by its name, not by an IP address.',
      playerConfiguration: 'YouTube refused the player on this TV. Retry, or use another screen.',
      scriptLoad: 'The TV could not load the YouTube player. Check its internet connection.',
      network: 'The TV lost its connection to YouTube. The song keeps its turn.'
    }
  },
  tv: {
    states: {
      notConnected: 'No TV connected',
      connected: 'TV connected',
      offline: 'TV offline',
      waitingForKey: 'Press OK on the remote'
    },
    hints: {
      notConnectedForHost: 'Connect a TV to play the songs.',
      notConnected: 'Songs wait until the host connects a TV.',
      offline: 'The queue continues when the TV is back.',
      waitingForKey: 'The TV needs one key press before it can play sound.'
    },
    kinds: {
      browser: 'TV browser',
      'android-tv': 'Android TV',
      cast: 'Chromecast',
      'in-app': 'Phone or tablet'
    }
  },
  pair: {
    title: 'Pair TV',
    instructions: 'Open {{address}} in the TV’s browser, or the Songround app on Android TV.',
    scanHint: 'Point the camera at the QR code on the TV',
    codeLabel: 'Pair code',
    codePlaceholder: 'ABCD 2345',
    submitCode: 'Find TV',
    question: 'Connect “{{displayName}}” to “{{roomName}}”?',
    confirmHint: 'Check that your TV shows this code.',
    chooseRoom: 'Room',
    connect: 'Connect TV',
    invalidCode: 'Enter the {{length}}-character code under the QR code on the TV',
    roomCodeEntered:
      'That code joins a room. A TV that is ready to pair shows a code of {{length}} characters.',
    joinInstead: 'Join that room',
    unrelatedQr:
      'That is not a Songround QR code. Scan the one on the TV, or type the code under it.',
    signInRequired: 'Sign in as the host to connect this TV.',
    roomRequired: 'You have no open room. Create one, then connect this TV.'
  },
  members: {
    count_one: '{{count}} person',
    count_other: '{{count}} people',
    countWithLimit: '{{memberCount}} of {{limit}} people',
    upgradeNote: 'Your room is full. Premium rooms have no limit.',
    actionsFor: 'Options for {{name}}',
    actions: {
      promote: 'Make moderator',
      demote: 'Make guest',
      remove: 'Remove from room'
    },
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'Their waiting songs are taken out of the queue, and they cannot join this room again.',
    lockTitle: 'Lock the room?',
    lockMessage:
      '{{name}} has no account and could return as a new guest. Locking stops anyone new from joining.'
  },
  settings: {
    title: 'Host settings',
    queueSection: 'Queue rules',
    accessSection: 'Access',
    requireApproval: {
      label: 'Require approval',
      description: 'You or a moderator approve each song'
    },
    perPersonLimit: {
      label: 'Per-person limit',
      description: 'Cap each person’s songs in the queue'
    },
    rotation: {
      label: 'Rotate singers',
      description: 'Everyone gets a turn before anyone sings again'
    },
    locked: {
      label: 'Lock room',
      description: 'Nobody new can join'
    },
    password: {
      label: 'Require password',
      description: 'New guests type it to join'
    },
    scoringOn: {
      label: 'Scoring',
      description: 'Everyone rates the singer after each song'
    },
    songsPerPerson: 'Songs per person',
    decreaseLimit: 'Decrease limit',
    increaseLimit: 'Increase limit',
    passwordLabel: 'Room password',
    passwordSetHint: 'A password is set. Save a new one to replace it.',
    passwordUnsetHint: 'The room has no password until you save one.',
    savePassword: 'Save password',
    passwordSaved: 'Password saved',
    moderators: 'Moderators',
    noModerators: 'No moderators yet. Choose one in Members.',
    endNight: 'End night',
    endTitle: 'End the night?',
    endMessage:
      'The music stops, the room closes and everyone sees the recap. This cannot be undone.'
  },
  rating: {
    title: 'Rating',
    open: 'Rate the singer',
    heading: 'Rate {{name}}',
    countdown: '{{seconds}} s left',
    stars_one: '{{count}} star',
    stars_other: '{{count}} stars',
    prompt: 'Tap a star. Nobody sees who gave what.',
    saved: 'Rating sent. You can change it until time runs out.',
    ownSong: 'This was your song, so the others are rating it.'
  },
  recap: {
    title: 'Recap',
    heading: 'That’s a wrap',
    songCount: 'Songs sung',
    timeSung: 'Time sung',
    topSinger: 'Top singer',
    topSong: 'Top-scoring song',
    topSongDetail: '{{singerName}} · {{score}} points',
    songs: 'Songs of the night',
    signInPrompt: 'Only people who were in this room can see its recap. Sign in if you were there.',
    empty: 'No song was sung to the end this time.'
  }
}
