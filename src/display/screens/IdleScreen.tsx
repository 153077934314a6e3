import type { ReactElement } from 'react'
import type { Member, RoomSnapshot } from '../../shared/protocol/room-state'
import { compareByJoinOrder, computeMemberLabels, isActiveMember } from '../../shared/room/members'
import { JoinCard } from '../ui/JoinCard'
import { Message } from '../ui/Message'
import { RoomFrame } from '../ui/RoomFrame'
import { SoundPrompt } from '../ui/SoundPrompt'
import { useStage } from '../useStage'

const MAX_LISTED_MEMBER_COUNT = 7

/** Lists the newest members, so that a guest who has just joined sees their name appear. */
function MemberList({ members }: { members: Member[] }): ReactElement {
  const { idle } = useStage().messages
  const labels = computeMemberLabels(members)
  const activeMembers = members.filter(isActiveMember).sort(compareByJoinOrder)
  const unlistedCount = activeMembers.length - MAX_LISTED_MEMBER_COUNT
  return (
    <section className="members">
      <h2 className="section-label">{idle.members}</h2>
      <ul className="member-list">
        {activeMembers.slice(-MAX_LISTED_MEMBER_COUNT).map(({ userId }) => (
          <li key={userId} className="chip member">
            <span className="member-dot" style={{ background: labels.get(userId)?.color }} />
            <bdi className="truncated">{labels.get(userId)?.name}</bdi>
          </li>
        ))}
        {unlistedCount > 0 && (
          <li className="chip member">
            <span>
              <Message template={idle.moreMembers} values={{ count: unlistedCount }} />
            </span>
          </li>
        )}
      </ul>
    </section>
  )
}

export function IdleScreen({ snapshot }: { snapshot: RoomSnapshot }): ReactElement {
  const { idle } = useStage().messages
  const hasQueuedEntry = snapshot.entries.some(entry => entry.status === 'queued')
  const [state, detail] = (hasQueuedEntry ? idle.waitingForPrimary : idle.queueEmpty).split(' – ')
  return (
    <RoomFrame snapshot={snapshot} footer={<SoundPrompt />}>
      <div className="main-column">
        <h1 className="headline">
          {state} – <span className="headline-detail">{detail}</span>
        </h1>
        <MemberList members={snapshot.members} />
      </div>
      <JoinCard room={snapshot.room} size="medium" />
    </RoomFrame>
  )
}
