import type { Member } from '../protocol/room-state'
import { singerColors } from '../theme'

export interface MemberLabel {
  /** The member's name, with " (2)", " (3)" and so on when an earlier member has the same name. */
  name: string
  color: string
}

/** Counts towards the room size and may send commands. */
export function isActiveMember(member: Pick<Member, 'removed' | 'leftAt'>): boolean {
  return !member.removed && member.leftAt === null
}

export function compareByJoinOrder(left: Member, right: Member): number {
  return left.joinedAt - right.joinedAt || (left.userId < right.userId ? -1 : 1)
}

/** Labels by `userId`. Former members keep theirs, so no label changes when somebody leaves. */
export function computeMemberLabels(members: Member[]): Map<string, MemberLabel> {
  const labels = new Map<string, MemberLabel>()
  const assignedNames = new Set<string>()
  for (const member of [...members].sort(compareByJoinOrder)) {
    let name = member.name
    for (let suffix = 2; assignedNames.has(name); suffix++) name = `${member.name} (${suffix})`
    assignedNames.add(name)
    const color = singerColors[labels.size % singerColors.length] ?? singerColors[0]
    labels.set(member.userId, { name, color })
  }
  return labels
}
