import type { TFunction } from 'i18next'
import type { Display, DisplayKind } from '../../shared/protocol/displays'
import type { Room, RoomSnapshot } from '../../shared/protocol/room-state'

type DisplayState = 'primary' | 'secondary' | 'waitingForKey' | 'backgrounded' | 'offline'

const STATE_TONES = {
  primary: 'success',
  secondary: 'neutral',
  waitingForKey: 'warning',
  backgrounded: 'warning',
  offline: 'danger'
} as const satisfies Record<DisplayState, string>

export interface DisplayRow {
  id: string
  /** Equal names are numbered in pairing order: "Samsung TV", "Samsung TV (2)". */
  name: string
  kind: DisplayKind
  /** Null when it would repeat `name`. */
  kindLabel: string | null
  stateLabel: string
  stateTone: (typeof STATE_TONES)[DisplayState]
  canBecomePrimary: boolean
}

export function findDisplay(
  snapshot: RoomSnapshot | null,
  displayId: string | null
): Display | undefined {
  return snapshot?.displays.find(display => display.id === displayId)
}

function getDisplayState(display: Display, room: Room): DisplayState {
  if (display.backgrounded) return 'backgrounded'
  if (!display.connected) return 'offline'
  if (display.id !== room.tvDeviceId) return 'secondary'
  return room.autoplayBlocked ? 'waitingForKey' : 'primary'
}

/** In pairing order, so that no row moves when the primary display changes. */
export function createDisplayRows(
  translate: TFunction,
  { room, displays }: RoomSnapshot
): DisplayRow[] {
  const countsByName = new Map<string, number>()
  return [...displays]
    .sort((left, right) => (left.pairedAt ?? 0) - (right.pairedAt ?? 0))
    .map(display => {
      const kindLabel = translate(`room.tv.kinds.${display.kind}`)
      const name = display.name ?? kindLabel
      const nameCount = (countsByName.get(name) ?? 0) + 1
      countsByName.set(name, nameCount)
      const state = getDisplayState(display, room)
      return {
        id: display.id,
        name: nameCount === 1 ? name : `${name} (${nameCount})`,
        kind: display.kind,
        kindLabel: name === kindLabel ? null : kindLabel,
        stateTone: STATE_TONES[state],
        stateLabel: translate(`screens.states.${state}`),
        canBecomePrimary: state === 'secondary'
      }
    })
}
