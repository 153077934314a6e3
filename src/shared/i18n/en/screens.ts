export const screens = {
  title: 'Screens',
  summary: 'One screen plays the sound. Any others show the same video, muted.',
  empty: 'No screen yet. Add one, and the queue starts by itself.',
  limitReached: 'A room has up to {{limit}} screens. Disconnect one to add another.',
  loadFailed: 'The screen could not be loaded. Check your connection and try again.',
  setPrimary: 'Play sound here',
  primaryChanged: 'The sound now plays on {{name}}',
  states: {
    primary: 'Sound on',
    secondary: 'Muted',
    waitingForKey: 'Waiting for a key press',
    backgrounded: 'In the background',
    offline: 'Offline'
  },
  disconnect: {
    label: 'Disconnect',
    title: 'Disconnect {{name}}?',
    secondaryMessage: 'It stops showing this room. The song and the queue are not affected.',
    failoverMessage: 'The sound moves to {{name}}, and the song continues.',
    lastMessage: 'The song and the queue wait until you add a screen.'
  },
  add: 'Add a screen',
  moreOptions: 'Cast or mirror',
  pair: {
    label: 'Pair a TV',
    description: 'Use the code on a smart TV, Android TV or laptop'
  },
  window: {
    label: 'Play on this screen',
    description: 'Opens a window to drag to a TV or projector',
    opening: 'Opening the window…',
    opened: 'Drag the new window to your TV or projector, then click it for sound and full screen.',
    blocked: 'Your browser blocked the window. Allow pop-ups for this site, then try again.'
  },
  device: {
    label: 'Play on this device',
    description: 'Show the video here, with the controls beside it',
    showControls: 'Show controls',
    hideControls: 'Hide controls',
    close: 'Stop playing on this device',
    secondaryNote: 'Muted. Another screen has the sound.',
    tabs: {
      playback: 'Playback',
      search: 'Add songs',
      mirror: 'Mirroring steps'
    }
  },
  mirror: {
    label: 'Mirror this device',
    description: 'Show this screen on a TV, wirelessly or by cable',
    openSettings: 'Open Cast settings',
    settingsHint: 'Choose your TV in the Cast settings, then come back.',
    note: 'An HDMI cable works too. Turn on Do Not Disturb to keep notifications off the TV.',
    controlsHint: 'Tap the video to bring the controls back.',
    ratingNote: 'Tap a star. Everyone can see it on the TV.',
    steps: {
      ios: {
        first: 'Open Control Center.',
        second: 'Tap Screen Mirroring.',
        third: 'Choose your Apple TV or AirPlay TV.'
      },
      android: {
        first: 'Swipe down from the top to open Quick Settings.',
        second: 'Tap Cast, Screen Cast or Smart View.',
        third: 'Choose your TV.'
      },
      web: {
        first: 'Choose “Play on this screen”.',
        second: 'Open Screen Mirroring on Apple devices, Cast on Android, or press Windows + K.',
        third: 'Choose your TV, then click the new window for full screen.'
      }
    }
  },
  cast: {
    label: 'Cast',
    connecting: 'Connecting…',
    connectingHint: 'Starting Songround on the TV',
    casting: 'Casting to {{name}}',
    castingHint: 'The TV keeps playing when this device sleeps or leaves',
    launchFailed:
      'Songround did not start on the TV. Check that the TV is online, then cast again.',
    stopped: 'Casting to {{name}} has stopped. The song and the queue are kept.',
    interrupted:
      'Another app took over {{name}}, or it lost Wi-Fi. Cast again to continue the song.',
    otherRoom: '{{name}} is showing another room.',
    moveTitle: 'Move {{name}} to this room?',
    moveMessage: 'It is showing another room. That room keeps its queue and loses this screen.',
    move: 'Move here',
    localNetworkHelp: 'To find a Chromecast, Songround needs Local Network access in Settings.',
    openSettings: 'Open Settings',
    availability: {
      loading: 'Looking for devices…',
      available: 'Chromecast, Google TV or a TV with Google Cast',
      noDevices: 'No device found yet. Use the same Wi-Fi as the TV.',
      noDevicesOrPermission: 'No device found. Use the same Wi-Fi as the TV.',
      noPlayServices:
        'Casting needs up-to-date Google Play services. You can mirror this device instead.',
      unsupportedBrowser: 'This browser cannot cast. Use Chrome or the Songround app.',
      scriptLoadFailed:
        'Google Cast could not be loaded. Check your connection and reload the page.'
    }
  },
  tv: {
    unreachableTitle: 'Songround cannot be reached',
    unreachableMessage: 'Check this TV’s internet connection. Songround keeps trying by itself.'
  }
}
