/** Every one of these events carries a `RoomUpdate`; the name gives its cause. */
export const UPDATE_EVENT_NAMES = [
  'queue:update',
  'playback:command',
  'member:joined',
  'member:removed',
  'rating:open',
  'room:update'
] as const

export type UpdateEventName = (typeof UPDATE_EVENT_NAMES)[number]
