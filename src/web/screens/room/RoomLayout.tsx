import type { ReactNode } from 'react'
import type { RoomScreenState } from '../../../client/room/useRoomScreen'
import { MembersPanel } from '../members/MembersPanel'
import { NowPlayingDock } from '../playback/NowPlayingDock'
import { QueuePanel } from '../queue/QueuePanel'
import { SearchPanel } from '../search/SearchPanel'
import { ReconnectingBanner } from './ReconnectingBanner'
import { RoomHeader } from './RoomHeader'
import styles from './RoomLayout.module.css'
import { RoomNotices } from './RoomNotices'
import { RoomSheets } from './RoomSheets'
import { RoomTabBar } from './RoomTabBar'
import { useIsWideLayout } from './useIsWideLayout'
import { useRoomNavigation, type RoomTab } from './useRoomNavigation'

/** In a wide window, the queue leaves the tabs and stays beside them. */
export function RoomLayout({ room }: { room: RoomScreenState }): ReactNode {
  const isWide = useIsWideLayout()
  const { tab } = useRoomNavigation()
  const tabs: RoomTab[] = isWide ? ['search', 'members'] : ['queue', 'search', 'members']
  const selectedTab = tab && tabs.includes(tab) ? tab : tabs[0]
  return (
    <div className={styles.room}>
      <RoomHeader roomName={room.roomName} />
      <main className={styles.column}>
        {room.isReconnecting && <ReconnectingBanner />}
        <RoomNotices />
        <div className={styles.panes}>
          {isWide && (
            <div className={styles.column}>
              <QueuePanel />
              <NowPlayingDock />
            </div>
          )}
          <div className={styles.column}>
            {selectedTab === 'queue' && <QueuePanel />}
            {selectedTab === 'search' && <SearchPanel />}
            {selectedTab === 'members' && <MembersPanel />}
            <div className={styles.controls}>
              {!isWide && <NowPlayingDock />}
              <RoomTabBar tabs={tabs} selectedTab={selectedTab} pendingCount={room.pendingCount} />
            </div>
          </div>
        </div>
      </main>
      <RoomSheets />
    </div>
  )
}
