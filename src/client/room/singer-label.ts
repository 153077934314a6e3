import type { Member, QueueEntry } from '../../shared/protocol/room-state'
import { computeMemberLabels, type MemberLabel } from '../../shared/room/members'
import { colors } from '../../shared/theme'

/** Returns a function that gives an entry's singer name, such as "An (2)", and its adder's colour. */
export function createSingerLabeler(members: Member[]): (entry: QueueEntry) => MemberLabel {
  const labels = computeMemberLabels(members)
  const namesByUserId = new Map(members.map(member => [member.userId, member.name]))
  return ({ addedBy, singerName }) => {
    const label = labels.get(addedBy)
    if (label && namesByUserId.get(addedBy) === singerName) return label
    return { name: singerName, color: label?.color ?? colors.textSecondary }
  }
}
