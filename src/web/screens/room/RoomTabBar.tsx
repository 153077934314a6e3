import { ListMusic, Search, Users } from 'lucide-react'
import type { ReactNode } from 'react'
import { useTranslate } from '../../../client/i18n/useTranslate'
import styles from './RoomTabBar.module.css'
import { openRoomTab, type RoomTab } from './useRoomNavigation'

const TAB_ICONS: Record<RoomTab, ReactNode> = {
  queue: <ListMusic size={22} />,
  search: <Search size={22} />,
  members: <Users size={22} />
}

interface RoomTabBarProps {
  tabs: RoomTab[]
  selectedTab?: RoomTab
  pendingCount: number
}

export function RoomTabBar({ tabs, selectedTab, pendingCount }: RoomTabBarProps): ReactNode {
  const translate = useTranslate()
  return (
    <nav aria-label={translate('web.roomTabs')} className={`card ${styles.bar}`}>
      {tabs.map(tab => (
        <button
          key={tab}
          type="button"
          className={`pressable ${styles.tab}`}
          aria-current={tab === selectedTab}
          onClick={() => openRoomTab(tab)}
        >
          {TAB_ICONS[tab]}
          {translate(`room.tabs.${tab}`)}
          {tab === 'queue' && pendingCount > 0 && (
            <span
              role="img"
              aria-label={translate('room.queue.pendingCount', { count: pendingCount })}
              className={styles.badge}
            >
              {pendingCount}
            </span>
          )}
        </button>
      ))}
    </nav>
  )
}
