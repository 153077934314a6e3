import type { ReactElement } from 'react'
import { useStore } from '../client/useStore'
import { CurrentScreen } from './screens/CurrentScreen'
import { DisconnectNotice } from './screens/DisconnectNotice'
import { BlockedNotice, PausedNotice } from './screens/PlaybackNotices'
import { isPlayerVisible } from './playback/player-visibility'
import { PlayerCaption } from './ui/PlayerCaption'
import { useSessionState, useStage } from './useStage'

export const PLAYER_ELEMENT_ID = 'player'

/** Shows the player or a screen, never both. A notice shrinks either one and sits beside it. */
export function Stage(): ReactElement {
  const { playback, remote } = useStage()
  const { snapshot, isOnline } = useSessionState()
  const status = useStore(playback.store, state => state.status)
  const focusedChoice = useStore(remote.store, state => state.focusedChoice)
  const showsPlayer = snapshot !== null && isPlayerVisible(snapshot.room, status, isOnline)

  function renderNotice(): ReactElement | null {
    if (snapshot && focusedChoice) return <DisconnectNotice focusedChoice={focusedChoice} />
    if (!showsPlayer) return null
    if (snapshot.room.playback === 'paused') return <PausedNotice snapshot={snapshot} />
    return status === 'blocked' ? <BlockedNotice /> : null
  }

  const notice = renderNotice()
  return (
    <main className={notice ? 'stage has-notice' : 'stage'}>
      <div id={PLAYER_ELEMENT_ID} className={showsPlayer ? 'player is-visible' : 'player'} />
      {!showsPlayer && <CurrentScreen />}
      {showsPlayer && notice && <PlayerCaption snapshot={snapshot} />}
      {notice}
    </main>
  )
}
