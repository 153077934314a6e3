import { ShieldCheck, ShieldOff, UserX, type LucideIcon } from 'lucide-react'
import type { ReactNode } from 'react'
import type { MemberActionId, MemberRow, Members } from '../../../client/members/useMembers'
import { ButtonRow, SettingsCard } from '../../ui/SettingsCard'
import { Sheet } from '../../ui/Sheet'

const ACTION_ICONS: Record<MemberActionId, LucideIcon> = {
  promote: ShieldCheck,
  demote: ShieldOff,
  remove: UserX
}

interface MemberMenuSheetProps {
  row: MemberRow
  members: Members
  onClose: () => void
}

export function MemberMenuSheet({ row, members, onClose }: MemberMenuSheetProps): ReactNode {
  function selectAction(actionId: MemberActionId): void {
    onClose()
    members.runMemberAction(row.id, actionId)
  }

  return (
    <Sheet title={row.name} onClose={onClose}>
      <SettingsCard>
        {row.actions.map(({ id, label, isDestructive }) => (
          <ButtonRow
            key={id}
            icon={ACTION_ICONS[id]}
            label={label}
            isDestructive={isDestructive}
            disabled={members.isDisabled}
            onClick={() => selectAction(id)}
          />
        ))}
      </SettingsCard>
    </Sheet>
  )
}
