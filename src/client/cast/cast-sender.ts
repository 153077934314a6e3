import type { DisplayChannel } from '../displays/display-channel'

/** `noDevicesOrPermission`: iOS reports a denied local-network permission as an empty device list. */
export type CastAvailability =
  | 'loading'
  | 'available'
  | 'noDevices'
  | 'noDevicesOrPermission'
  | 'noPlayServices'
  | 'unsupportedBrowser'
  | 'scriptLoadFailed'

/** The dialog also searches for devices, so it is offered before any has been found. */
export function canShowCastDialog(availability: CastAvailability): boolean {
  return ['available', 'noDevices', 'noDevicesOrPermission'].includes(availability)
}

export interface CastSession {
  /** Empty when the device has none. */
  deviceName: string
  channel: DisplayChannel
}

export type CastEvent =
  | { type: 'availability'; availability: CastAvailability }
  /** The user has chosen a device. */
  | { type: 'starting' }
  | { type: 'startFailed' }
  /** `resumed` joins a receiver that is running, such as after an app restart. */
  | { type: 'started' | 'resumed'; session: CastSession }
  /** The sender is disconnected. The receiver may still be running. */
  | { type: 'ended'; hasError: boolean }

/** A platform's Cast SDK. */
export interface CastSender {
  /** Also reports the current availability and session. Returns a function that unsubscribes. */
  subscribe(listener: (event: CastEvent) => void): () => void
  /** Shows the SDK's device list, or its Stop casting dialog during a session. */
  showDialog(): void
  /** Ends the session and closes the receiver. */
  stopCasting(): void
}
