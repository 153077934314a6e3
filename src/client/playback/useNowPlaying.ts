import type { TransportAction } from '../../shared/protocol/room-state'
import { findCurrentEntry } from '../../shared/room/entries'
import type { ControlButton, Notice } from '../action'
import { formatSongTitle } from '../format'
import { useDebouncedValue } from '../hooks/useDebouncedValue'
import { useTranslate } from '../i18n/useTranslate'
import { sendCommand } from '../room/send-command'
import { createSingerLabeler } from '../room/singer-label'
import { useIsOnline, useSnapshot } from '../room/useSnapshot'
import { useClient } from '../useClient'
import { describeInterruption, describeLastCommand, describePhase } from './playback-texts'

/** A late second tap on Skip must not cost the next singer their turn. */
export const SKIP_COOLDOWN_MS = 1500

export interface NowPlaying {
  /** Null while nothing plays. */
  song: { title: string; thumbUrl: string; singerName: string; singerColor: string } | null
  /** Such as "Up next", "Now singing", "Score: 90" or "Nothing playing". */
  phaseLabel: string
  /** Such as "Paused by An" or "Skipped by An". */
  commandLabel: string | null
  /** Why playback stopped by itself, with Retry where that helps. */
  notice: Notice | null
  isPaused: boolean
  playPauseButton: ControlButton
  skipButton: ControlButton
  replayButton: ControlButton
}

export function useNowPlaying(): NowPlaying {
  const client = useClient()
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const entry = useSnapshot(findCurrentEntry)
  const members = useSnapshot(snapshot => snapshot.members) ?? []
  const phase = useSnapshot(({ room }) => room.phase)
  const isPaused = useSnapshot(({ room }) => room.playback === 'paused') ?? false
  const isBackgrounded = useSnapshot(({ room }) => room.pauseReason === 'displayBackgrounded')
  const phaseLabel = useSnapshot(snapshot => describePhase(translate, snapshot))
  const commandLabel = useSnapshot(snapshot => describeLastCommand(translate, snapshot))
  const interruption = useSnapshot(snapshot => describeInterruption(translate, snapshot))
  const hasSongJustChanged = useDebouncedValue(entry?.id, SKIP_COOLDOWN_MS) !== entry?.id

  function createButton(action: TransportAction, isAvailable: boolean): ControlButton {
    const isEnabled = isOnline && isAvailable && entry !== undefined
    return {
      label: translate(`room.playback.${action}`),
      isDisabled: !isEnabled,
      onSelect: () => {
        if (isEnabled) void sendCommand(client, 'playback:command', { action, entryId: entry.id })
      }
    }
  }

  function getSong(): NowPlaying['song'] {
    if (!entry) return null
    const { name: singerName, color: singerColor } = createSingerLabeler(members)(entry)
    return {
      title: formatSongTitle(translate, entry.title),
      thumbUrl: entry.thumbUrl,
      singerName,
      singerColor
    }
  }

  const isSongActive = phase === 'upNext' || phase === 'video'
  const playButton = createButton('play', true)
  const retryActions = isBackgrounded
    ? []
    : [{ label: translate('common.retry'), onSelect: playButton.onSelect }]
  return {
    song: getSong(),
    phaseLabel: phaseLabel ?? translate('room.playback.phases.idle'),
    commandLabel: commandLabel ?? null,
    notice: interruption ? { message: interruption, actions: retryActions } : null,
    isPaused,
    playPauseButton: isPaused ? playButton : createButton('pause', isSongActive),
    skipButton: createButton('skip', isSongActive && !hasSongJustChanged),
    replayButton: createButton('replay', phase === 'video')
  }
}
