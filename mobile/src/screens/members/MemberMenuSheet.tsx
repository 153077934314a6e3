import type { ReactElement } from 'react'
import { useMembers, type MemberActionId } from '../../../../src/client/members/useMembers'
import type { RootScreenProps } from '../../navigation/routes'
import { useAutoClose } from '../../navigation/useCloseRoute'
import { ShieldCheckIcon, ShieldOffIcon, UserXIcon, type LucideIcon } from '../../ui/icons'
import { MenuRow } from '../../ui/MenuRow'
import { RowGroup } from '../../ui/RowGroup'
import { Sheet } from '../../ui/Sheet'

const ACTION_ICONS: Record<MemberActionId, LucideIcon> = {
  promote: ShieldCheckIcon,
  demote: ShieldOffIcon,
  remove: UserXIcon
}

export function MemberMenuSheet({ route }: RootScreenProps<'MemberMenu'>): ReactElement | null {
  const { rows, isDisabled, runMemberAction } = useMembers()
  const row = rows.find(({ id }) => id === route.params.userId)
  useAutoClose(!row?.actions.length)
  if (!row) return null
  return (
    <Sheet title={row.name}>
      <RowGroup>
        {row.actions.map(({ id, label, isDestructive }) => (
          <MenuRow
            key={id}
            icon={ACTION_ICONS[id]}
            title={label}
            isDestructive={isDestructive}
            disabled={isDisabled}
            onPress={() => runMemberAction(row.id, id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
