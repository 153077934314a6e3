import type { Page } from '@playwright/test'
import { noop } from 'es-toolkit'
import { TEST_CAST_APP_ID } from '../support/cast-app-id'
import type { FakeCastReceiver } from './cast-receiver'
import {
  installCastSenderFramework,
  type DeviceEvent,
  type DeviceRequest
} from './cast-sender-script'

export const SENDER_SCRIPT_URL =
  'https://www.gstatic.com/cv/js/sender/v1/cast_sender.js?loadCastFramework=1'
/** Google's sender script loads this URL with the page's scheme, which the CSP must allow. */
const FRAMEWORK_SCRIPT_URL = '//www.gstatic.com/cast/sdk/libs/sender/1.0/cast_framework.js'
const SENDER_SCRIPT = `document.head.appendChild(document.createElement('script')).src = '${FRAMEWORK_SCRIPT_URL}'`

/** The Cast channel between a page, whose sender script it replaces, and `receiver`. */
export class FakeCastChannel {
  /** The text of every message that the sender has sent. */
  readonly sentTexts: string[] = []
  droppedMessageCount = 0
  /** Makes the device list end with this error instead of a session. */
  launchErrorCode: 'timeout' | null = null
  private isLaunchPending = false

  constructor(
    private readonly page: Page,
    readonly receiver: FakeCastReceiver,
    private readonly serverUrl: string
  ) {}

  async installFramework() {
    const { page, receiver } = this
    await page.route(SENDER_SCRIPT_URL, route =>
      route.fulfill({ contentType: 'text/javascript', body: SENDER_SCRIPT })
    )
    await page.route(
      url => url.href.endsWith(FRAMEWORK_SCRIPT_URL),
      route =>
        route.fulfill({ contentType: 'text/javascript', body: `(${installCastSenderFramework})()` })
    )
    await page.exposeFunction('sendCastDeviceRequest', (request: DeviceRequest) =>
      this.handleRequest(request)
    )
    receiver.on('message', (namespace, text) =>
      this.emitEvent({ type: 'message', namespace, text })
    )
    receiver.on('stop', () => this.emitEvent({ type: 'session', sessionState: 'SESSION_ENDED' }))
  }

  /** A sender whose page has closed receives nothing. */
  emitEvent(event: DeviceEvent) {
    return this.page.evaluate(value => window.emitCastDeviceEvent(value), event).catch(noop)
  }

  private async handleRequest(request: DeviceRequest) {
    if (request.type === 'message') return this.deliverMessage(request.namespace, request.text)
    if (request.type === 'launch') await this.startSession(request.applicationId)
    else await this.receiver.stopReceiver()
    return true
  }

  private async startSession(applicationId?: string) {
    const errorCode = applicationId === TEST_CAST_APP_ID ? this.launchErrorCode : 'session_error'
    await this.emitEvent({ type: 'session', sessionState: 'SESSION_STARTING' })
    if (errorCode)
      return this.emitEvent({ type: 'session', sessionState: 'SESSION_START_FAILED', errorCode })
    this.isLaunchPending = true
    await this.emitEvent({ type: 'session', sessionState: 'SESSION_STARTED' })
  }

  /** The receiver's page loads only after the sender's first message, so that message is always lost. */
  private async deliverMessage(namespace: string, text: string) {
    this.sentTexts.push(text)
    const isDelivered = await this.receiver.deliverMessage(namespace, text)
    if (!isDelivered) this.droppedMessageCount++
    if (this.isLaunchPending) {
      this.isLaunchPending = false
      await this.receiver.launchReceiver(this.serverUrl)
    }
    return isDelivered
  }
}
