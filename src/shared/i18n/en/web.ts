export const web = {
  consent: { introduction: 'By continuing, you accept the', conjunction: 'and' },
  room: 'Room',
  pairHint: 'Type the code that the TV shows, or scan its QR code with your camera app.',
  roomTabs: 'Room sections',
  crash: { title: 'This page did not load' },
  notFound: {
    title: 'Page not found',
    message: 'This link leads nowhere. Ask the host for the room code.',
    action: 'Join a room'
  },
  reorder: {
    label: 'Reorder {{title}}',
    handle: 'drag handle',
    instructions:
      'Press Space to pick up the song, the arrow keys to move it, and Space again to drop it. Escape cancels.',
    position: 'Position {{position}} of {{total}}',
    dropped: 'Dropped',
    cancelled: 'Move cancelled'
  }
}
