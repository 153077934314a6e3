import { hasPremium, type User } from '../../../shared/protocol/accounts'
import type { StoredRoom } from '../state/stored-rows'
import { getMaxMembers } from '../transitions/host-tier'
import { IDLE_PLAYBACK_FIELDS } from '../transitions/phases'

const INITIAL_VOLUME = 80

type NewRoomFields = Pick<
  StoredRoom,
  | 'id'
  | 'code'
  | 'name'
  | 'passwordHash'
  | 'requireApproval'
  | 'perPersonLimit'
  | 'rotation'
  | 'createdAt'
>

export function createRoomRow(host: User, fields: NewRoomFields): StoredRoom {
  return {
    ...fields,
    ...IDLE_PLAYBACK_FIELDS,
    hostId: host.id,
    maxMembers: getMaxMembers(hasPremium(host)),
    state: 'open',
    locked: false,
    scoringOn: false,
    volume: INITIAL_VOLUME,
    lastCommand: null,
    tvDeviceId: null,
    failoverAt: null,
    consecutiveUnavailableCount: 0,
    recap: null,
    endedAt: null
  }
}
