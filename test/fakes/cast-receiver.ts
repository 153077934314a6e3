import { EventEmitter } from 'node:events'
import type { BrowserContext } from '@playwright/test'
import type { framework } from 'chromecast-caf-receiver'
import { interceptGoogleRequests } from '../e2e/support/display-network'
import { DisplayPage } from '../e2e/support/display-page'
import { installCastFramework, type PlatformEvent } from './cast-receiver-script'

const RECEIVER_SCRIPT_URL =
  'https://www.gstatic.com/cast/sdk/libs/caf_receiver/v3/cast_receiver_framework.js'

interface ReceiverEvents {
  /** The page has called `start()` and now receives messages. */
  start: []
  /** A custom message for the senders, as the text that the Cast channel carries. */
  message: [namespace: string, text: string]
  stop: []
}

/** A Cast device that runs the real `/cast` page, with a fake in place of Google's script. */
export class FakeCastReceiver extends EventEmitter<ReceiverEvents> {
  /** The page of the latest launch. */
  display!: DisplayPage
  /** Null before the page has called `start()` and after it has stopped. */
  startOptions: framework.CastReceiverOptions | null = null

  /** `context` is the device's storage, so it keeps the display token between launches. */
  constructor(private readonly context: BrowserContext) {
    super()
  }

  get isRunning() {
    return this.startOptions !== null
  }

  /** Opens `/cast` and resolves when the page listens for messages. */
  async launchReceiver(serverUrl: string) {
    await interceptGoogleRequests(this.context)
    const page = await this.context.newPage()
    this.display = new DisplayPage(page)
    await page.route(RECEIVER_SCRIPT_URL, route =>
      route.fulfill({ contentType: 'text/javascript', body: `(${installCastFramework})()` })
    )
    await page.exposeFunction('emitCastPlatformEvent', (event: PlatformEvent) =>
      this.handlePlatformEvent(event)
    )
    await Promise.all([EventEmitter.once(this, 'start'), page.goto(`${serverUrl}/cast`)])
    return this.display
  }

  /** Closes the page without notice, as Stop casting or another app's launch does. */
  async stopReceiver() {
    if (!this.isRunning) return
    this.startOptions = null
    await this.display.page.close()
    this.emit('stop')
  }

  /** Delivers a sender's message. Returns false if nothing listens, in which case it is lost. */
  async deliverMessage(namespace: string, message: object | string, senderId = 'sender-1') {
    if (!this.isRunning) return false
    const text = typeof message === 'string' ? message : JSON.stringify(message)
    return this.display.page.evaluate(values => window.deliverCastMessage?.(...values), [
      namespace,
      senderId,
      text
    ] as const)
  }

  private handlePlatformEvent(event: PlatformEvent) {
    if (event.type === 'message') this.emit('message', event.namespace, event.text)
    if (event.type === 'stop') void this.stopReceiver()
    if (event.type === 'start') {
      this.startOptions = event.options
      this.emit('start')
    }
  }
}
