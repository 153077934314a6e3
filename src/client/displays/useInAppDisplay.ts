import { useEffect, useState } from 'react'
import { useStableCallback } from '../hooks/useStableCallback'
import { useTranslate } from '../i18n/useTranslate'
import { sendCommand } from '../room/send-command'
import { useIsOnline, useSnapshot } from '../room/useSnapshot'
import { useClient } from '../useClient'
import type { DisplayChannel } from './display-channel'
import { findDisplay } from './display-rows'
import { pairEmbeddedDisplay, translatePairingError } from './pair-embedded-display'

interface InAppDisplayOptions {
  roomId: string
  /** Each load of the Stage has a new channel, over which it is paired again if necessary. */
  channel: DisplayChannel
  replacesPrimary: boolean
  /** False while the app is in the background or another screen covers the Stage. */
  isVisible: boolean
  /** Called when the display leaves the room, such as through Disconnect on another device. */
  onUnpaired: () => void
}

export interface InAppDisplay {
  isPaired: boolean
  errorMessage: string | null
  /** True while another display has the sound. */
  isSecondary: boolean
  makePrimary: () => void
}

/** Keeps the Stage that this app hosts paired with `roomId` for as long as the caller is mounted. */
export function useInAppDisplay(options: InAppDisplayOptions): InAppDisplay {
  const { roomId, channel, isVisible } = options
  const client = useClient()
  const { connection } = client
  const translate = useTranslate()
  const isOnline = useIsOnline()
  const [displayId, setDisplayId] = useState<string | null>(null)
  const [failure, setFailure] = useState<{ channel: DisplayChannel; error: unknown } | null>(null)
  const isListed = useSnapshot(snapshot => findDisplay(snapshot, displayId) !== undefined) ?? false
  const isPrimary = useSnapshot(({ room }) => room.tvDeviceId === displayId)
  const onUnpaired = useStableCallback(options.onUnpaired)

  const pairDisplay = useStableCallback(async (signal: AbortSignal) => {
    // A reload must not take the sound back after the host has moved it.
    const replacesPrimary = options.replacesPrimary && displayId === null
    try {
      const pairedId = await pairEmbeddedDisplay({
        connection,
        channel,
        roomId,
        replacesPrimary,
        signal
      })
      setDisplayId(pairedId)
    } catch (error) {
      if (!signal.aborted) setFailure({ channel, error })
    }
  })

  useEffect(() => {
    const abortController = new AbortController()
    void pairDisplay(abortController.signal)
    return () => abortController.abort()
  }, [channel, pairDisplay])

  // Also runs on every reconnection, because a request made offline is dropped.
  useEffect(() => {
    if (!displayId || !isOnline) return
    void connection.sendRequest('tv:set-backgrounded', {
      roomId,
      displayId,
      backgrounded: !isVisible
    })
  }, [connection, roomId, displayId, isOnline, isVisible])

  useEffect(() => {
    if (!isListed) return
    const unsubscribe = connection.store.subscribe(() => {
      if (findDisplay(connection.store.getState().snapshot, displayId)) return
      unsubscribe()
      onUnpaired()
    })
    return unsubscribe
  }, [connection, displayId, isListed, onUnpaired])

  // Unpairing lets another display take over without the failover timeout.
  useEffect(() => {
    if (displayId) return () => void connection.sendRequest('tv:unpair', { roomId, displayId })
  }, [connection, roomId, displayId])

  return {
    isPaired: isListed,
    errorMessage:
      failure?.channel === channel ? translatePairingError(translate, failure.error) : null,
    isSecondary: isListed && !isPrimary,
    makePrimary: () => {
      if (displayId) void sendCommand(client, 'tv:set-primary', { displayId })
    }
  }
}
