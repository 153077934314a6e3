export const phone = {
  cameraRequest: 'Allow the camera to scan the QR code, or type the code below.',
  allowCamera: 'Allow camera',
  cameraBlocked: 'Camera access is off. Turn it on in Settings, or type the code below.',
  openSettings: 'Open Settings',
  cameraMissing: 'This device has no camera. Type the code below.',
  cameraFailed: 'The camera did not start. Try again, or type the code below.',
  viewfinder: 'Camera viewfinder',
  consent: 'By continuing, you accept our terms and privacy policy.',
  signInToHost: 'Sign in to host a room. Your guests need no account.',
  playlistsHint: 'Keep your favourite songs',
  discardTitle: 'Leave without saving?',
  discardMessage: 'What you typed will be lost.',
  discard: 'Discard',
  clearSinger: 'Sing it myself',
  dragHint: 'Hold and drag to move the song'
}
