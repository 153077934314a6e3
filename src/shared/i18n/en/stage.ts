/** The strings of the display. They are not in `index.ts`, so the apps do not download them. */
export const stage = {
  connection: {
    connecting: 'Connecting…',
    connectingHint: 'This screen carries on by itself as soon as it reaches Songround.',
    embeddedHint: 'This screen is joining your room. There is nothing to scan.',
    reconnecting: 'Reconnecting…',
    reconnectingHint: 'The queue is safe. The night goes on once this screen is back.',
    disconnected: 'This screen is disconnected',
    disconnectedHint: 'To play here again, add it from Screens in your room.',
    replaced: 'Playing in another tab',
    replacedHint: 'A newer Songround tab has taken over. You can close this one.',
    playHere: 'Play here instead'
  },
  pair: {
    title: 'Bring the party to this screen',
    openStep: 'Create a room in Songround on your phone',
    scanStep: 'Scan the QR code, or type its code at {{address}}',
    confirmStep: 'Tap {{button}}',
    confirmButton: 'Connect TV',
    qrLabel: 'QR code to connect this TV',
    codeLabel: 'Pair code'
  },
  sound: {
    invitation: 'Press OK or click once now to turn on the sound',
    windowInvitation: 'Drag this window to the TV or projector, then click it for full screen',
    ready: 'Sound is ready',
    blocked: 'Press OK on the remote',
    blockedHint: 'This screen needs one press before it can play sound. No remote? Tap the video.'
  },
  join: {
    title: 'Scan to add songs',
    qrLabel: 'QR code to join the room',
    codeLabel: 'Room code',
    locked: 'Room locked',
    password: 'The host has the password'
  },
  room: {
    secondary: 'Sound is on another screen',
    pendingCount: '{{count}} waiting for approval',
    attribution: 'Videos play from YouTube'
  },
  idle: {
    queueEmpty: 'Queue empty – add songs from your phone',
    waitingForPrimary: 'Almost there – waiting for the screen with the sound',
    members: 'Here tonight',
    moreMembers: '+{{count}} more'
  },
  upNext: {
    title: 'Up next:',
    later: 'After that',
    nobodyLater: 'The microphone is free after this one. Add a song from your phone.'
  },
  pause: {
    title: 'Paused',
    byMember: 'Paused by {{name}}',
    hint: 'Press play on any phone to carry on.',
    backgroundedHint:
      'The device with the sound has left Songround. Open the app there to carry on.'
  },
  unavailable: {
    title: 'Video unavailable',
    hint: '{{name}}, you can find another version on your phone.'
  },
  faults: {
    scriptLoad: {
      title: 'The YouTube player did not load',
      hint: 'Check this screen’s internet connection. It keeps trying by itself.'
    },
    network: {
      title: 'The video stopped loading',
      hint: 'The connection to YouTube is down or too slow. This screen keeps trying by itself.'
    },
    playerConfiguration: {
      title: 'YouTube refused this screen',
      hint: 'It could not tell which site is playing. Turn off privacy extensions here, or try another screen.'
    },
    repeatedUnavailable: {
      title: 'Three videos in a row were unavailable',
      hint: 'YouTube may be refusing this screen. Open Songround by its domain name, not an IP address, or try another screen.'
    }
  },
  retry: {
    button: 'Retry',
    turnKept: '{{name}} keeps their turn'
  },
  secondary: {
    failed: 'This screen cannot play the video',
    failedHint: 'The song goes on where the sound is. This screen keeps trying.'
  },
  rating: {
    title: 'Rate {{name}}',
    hint: 'Give 1 to 5 stars on your phone',
    count: 'Ratings so far: {{count}}'
  },
  score: {
    label: 'Score',
    stars: 'Stars',
    applause: 'A big hand for',
    noRatings: 'No ratings'
  },
  recap: {
    title: 'What a night!',
    songCount: 'Songs',
    timeSung: 'Time sung',
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    topSinger: 'Top singer',
    topSong: 'Top-scoring song, sung by {{name}}',
    pairAgain: 'Start another night'
  },
  disconnect: {
    title: 'Disconnect this TV?',
    hint: 'The room stays open, and everyone keeps their songs.',
    offlineHint: 'This screen is offline. It can disconnect once the connection is back.',
    exitHint: 'Press Back again to leave Songround.',
    stay: 'Stay connected',
    disconnect: 'Disconnect TV'
  }
}
