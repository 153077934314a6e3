import { Ellipsis } from 'lucide-react'
import { memo, type ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import type { MemberRow } from '../../../client/members/useMembers'
import { Avatar } from '../../ui/Avatar'
import { Badge } from '../../ui/Badge'
import { IconButton } from '../../ui/IconButton'
import styles from './MemberItem.module.css'

interface MemberItemProps {
  row: MemberRow
  isDisabled: boolean
  onOpenMenu: (userId: string) => void
}

export const MemberItem = memo(function MemberItem({
  row,
  isDisabled,
  onOpenMenu
}: MemberItemProps): ReactNode {
  const translate = useTranslate()
  const { name } = row
  return (
    <div className={`card ${styles.row}`}>
      <Avatar name={name} color={row.color} />
      <div className={styles.text}>
        <strong dir="auto">{name}</strong>
        <p className="secondary-text">{row.roleLabel}</p>
      </div>
      {row.isOwn && <Badge tone="accent">{translate('common.you')}</Badge>}
      {row.actions.length > 0 && (
        <IconButton
          icon={Ellipsis}
          label={translate('room.members.actionsFor', { name })}
          disabled={isDisabled}
          onClick={() => onOpenMenu(row.id)}
        />
      )}
    </div>
  )
})
