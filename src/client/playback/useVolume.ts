import { throttle } from 'es-toolkit'
import { useEffect, useMemo, useState } from 'react'
import { useTranslate } from '../i18n/useTranslate'
import { sendCommand } from '../room/send-command'
import { useIsOnline, useSnapshot } from '../room/useSnapshot'
import { useClient } from '../useClient'
import { findPrimaryDisplay } from './useTvStatus'

const VOLUME_THROTTLE_MS = 200

export interface VolumeControl {
  label: string
  /** From 0 to 100. */
  volume: number
  /** Call it on every movement of the slider. */
  setVolume: (volume: number) => void
  isDisabled: boolean
  /** Replaces the slider when the primary display cannot set its volume. */
  note: string | null
}

export function useVolume(): VolumeControl {
  const client = useClient()
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const roomVolume = useSnapshot(({ room }) => room.volume) ?? 0
  const supportsVolume =
    useSnapshot(snapshot => findPrimaryDisplay(snapshot)?.supportsVolume) ?? true
  // Shown until its acknowledgement, so that the echo of an earlier value does not move the slider.
  const [pendingChange, setPendingChange] = useState<{ volume: number } | null>(null)

  const sendChange = useMemo(
    () =>
      throttle(async (change: { volume: number }) => {
        await sendCommand(client, 'playback:command', { action: 'volume', ...change })
        setPendingChange(latestChange => (latestChange === change ? null : latestChange))
      }, VOLUME_THROTTLE_MS),
    [client]
  )
  useEffect(() => () => sendChange.flush(), [sendChange])

  return {
    label: translate('room.playback.volume'),
    volume: pendingChange?.volume ?? roomVolume,
    setVolume: volume => {
      const change = { volume: Math.round(volume) }
      setPendingChange(change)
      sendChange(change)
    },
    isDisabled: !isOnline || !supportsVolume,
    note: supportsVolume ? null : translate('room.playback.deviceVolumeNote')
  }
}
