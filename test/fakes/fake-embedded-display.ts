import { Store } from '../../src/client/store'
import { publishPairing } from '../../src/display/embedding/publish-pairing'
import type { EmbedderMessage } from '../../src/shared/protocol/embedded-display'
import type { ServerDriver } from '../support/server-driver'
import type { DisplayDriver } from '../support/socket-driver'

/** A Stage without a page: the display's real pairing exchange over a real socket. */
export class FakeEmbeddedDisplay {
  /** Set by the first `loadPage`. Later loads reuse its token. */
  driver: DisplayDriver
  readonly receivedMessages: EmbedderMessage[] = []
  private messageListener: ((message: EmbedderMessage) => void) | null = null
  private stopPublishing = () => {}

  /** `fields` are those of `POST /api/displays`. */
  constructor(
    private readonly server: ServerDriver,
    private readonly fields: object
  ) {}

  get id() {
    return this.driver.display.id
  }

  /** Connects to the server and starts to exchange messages with the embedder through `sendText`. */
  async loadPage(sendText: (text: string) => void) {
    this.driver = await (this.driver?.connect() ?? this.server.connectDisplay(this.fields))
    const { driver, id: displayId } = this
    const store = new Store({ displayId, roomId: null, pairCode: null })
    const unpairDisplay = () =>
      driver.sendRequest('tv:unpair', { roomId: store.getState().roomId, displayId })
    publishPairing(
      { store, unpairDisplay },
      {
        sendMessage: message => sendText(JSON.stringify(message)),
        addListener: listener => (this.messageListener = listener)
      }
    )
    const storeTvState = tvState => store.updateState({ pairCode: null, ...tvState })
    driver.socket.on('tv:state', storeTvState)
    this.stopPublishing = () => void driver.socket.off('tv:state', storeTvState)
    storeTvState(driver.tvStates.at(-1))
  }

  closePage() {
    this.messageListener = null
    this.stopPublishing()
    this.driver?.disconnect()
  }

  /** Drops `text` unless the page is loaded. */
  receiveText(text: string) {
    if (!this.messageListener) return
    this.receivedMessages.push(JSON.parse(text))
    this.messageListener(JSON.parse(text))
  }
}
