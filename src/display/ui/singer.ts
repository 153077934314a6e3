import type { Member, QueueEntry } from '../../shared/protocol/room-state'
import { computeMemberLabels, type MemberLabel } from '../../shared/room/members'
import { colors } from '../../shared/theme'

export type Singer = MemberLabel

/** The entry's singer, in the colour of the member who added it. */
export function getSinger(entry: QueueEntry, members: Member[]): Singer {
  const label = computeMemberLabels(members).get(entry.addedBy)
  const adder = members.find(member => member.userId === entry.addedBy)
  if (label && adder?.name === entry.singerName) return label
  return { name: entry.singerName, color: label?.color ?? colors.accent }
}
