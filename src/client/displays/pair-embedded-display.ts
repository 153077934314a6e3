import type { TFunction } from 'i18next'
import { TEXT_LENGTHS } from '../../shared/limits'
import { RefusalError } from '../../shared/protocol/errors'
import { normalizeText } from '../../shared/protocol/validation'
import type { RoomConnection } from '../connection/room-connection'
import { translateError } from '../i18n/translate-error'
import { findPrimaryDisplay } from '../playback/useTvStatus'
import type { DisplayChannel } from './display-channel'
import { DisplayTimeoutError, requestPairing, requestUnpairing } from './request-pairing'
import { waitForState } from './wait-for-state'

/** A system dialog or a new window can suspend the host's client, which then has to reconnect. */
const RECONNECTION_TIMEOUT_MS = 10_000

export interface PairingOptions {
  connection: RoomConnection
  channel: DisplayChannel
  roomId: string
  /** Whether the display takes the sound from a connected primary display. */
  replacesPrimary: boolean
  /** Replaces the display's own name. It is truncated to the length limit. */
  deviceName?: string
  signal?: AbortSignal
}

function truncateDeviceName(deviceName = ''): string | undefined {
  const characters = Array.from(normalizeText(deviceName))
  return characters.slice(0, TEXT_LENGTHS.deviceName.max).join('') || undefined
}

async function ensurePaired({
  connection,
  channel,
  roomId,
  deviceName,
  signal
}: PairingOptions): Promise<string> {
  const pairing = await requestPairing(channel, signal)
  await waitForState(connection.store, state => state.isOnline, RECONNECTION_TIMEOUT_MS)
  if (pairing.type === 'paired' && pairing.roomId === roomId) return pairing.displayId

  const pairCode =
    pairing.type === 'pairCode' ? pairing.pairCode : await requestUnpairing(channel, signal)
  const name = truncateDeviceName(deviceName)
  const result = await connection.sendRequest('tv:pair', { roomId, pairCode, name })
  if (!result.ok) throw new RefusalError(result.error)
  return result.data.display.id
}

/**
 * Pairs the display behind `channel` with `roomId`, taking it out of any other room, and returns
 * its id. Only the pair code crosses the channel; the host's session token never does.
 */
export async function pairEmbeddedDisplay(options: PairingOptions): Promise<string> {
  const { connection, roomId, replacesPrimary } = options
  const displayId = await ensurePaired(options)
  const { snapshot } = connection.store.getState()
  if (replacesPrimary || !(snapshot && findPrimaryDisplay(snapshot)?.connected)) {
    const result = await connection.sendRequest('tv:set-primary', { roomId, displayId })
    if (!result.ok) throw new RefusalError(result.error)
  }
  return displayId
}

export function translatePairingError(translate: TFunction, error: unknown): string {
  return error instanceof DisplayTimeoutError
    ? translate('screens.loadFailed')
    : translateError(translate, error)
}
