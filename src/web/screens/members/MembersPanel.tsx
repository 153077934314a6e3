import { Crown, UserPlus } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useMembers } from '../../../client/members/useMembers'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { Section } from '../../ui/Section'
import { getRowId, VirtualList } from '../../ui/VirtualList'
import { RoomPanel } from '../room/RoomPanel'
import { openRoomSheet, useRoomNavigation } from '../room/useRoomNavigation'
import { MemberItem } from './MemberItem'
import { MemberMenuSheet } from './MemberMenuSheet'

export function MembersPanel(): ReactNode {
  const translate = useTranslate()
  const { onUpgrade } = useRoomNavigation()
  const members = useMembers()
  const { rows, countLabel, upgradeNote, isDisabled } = members
  const [menuUserId, setMenuUserId] = useState<string | null>(null)
  const menuRow = rows.find(row => row.id === menuUserId && row.actions.length > 0)
  return (
    <RoomPanel label={translate('room.tabs.members')}>
      {upgradeNote && (
        <Banner tone="accent" icon={Crown} message={upgradeNote}>
          <Button variant="tinted" isCompact onClick={onUpgrade}>
            {translate('common.upgrade')}
          </Button>
        </Banner>
      )}
      <Section title={countLabel}>
        <VirtualList
          label={countLabel}
          items={rows}
          getKey={getRowId}
          renderItem={row => (
            <MemberItem row={row} isDisabled={isDisabled} onOpenMenu={setMenuUserId} />
          )}
        />
      </Section>
      <Button variant="tinted" icon={UserPlus} onClick={() => openRoomSheet('invite')}>
        {translate('room.invite.title')}
      </Button>
      {menuRow && (
        <MemberMenuSheet row={menuRow} members={members} onClose={() => setMenuUserId(null)} />
      )}
    </RoomPanel>
  )
}
