import type { framework } from 'chromecast-caf-receiver'
import { CAST_NAMESPACE } from '../shared/protocol/embedded-display'
import { createCastChannel, stopWhenUnpaired } from './embedding/cast-receiver'
import { startDisplay } from './start-display'

/** Declared here because the sender's typings declare a different global of the same name. */
declare const cast: { framework: typeof framework }

const context = cast.framework.CastReceiverContext.getInstance()
const channel = createCastChannel(context)
const session = startDisplay('cast', channel)
stopWhenUnpaired(session.store, channel, () => context.stop())

context.start({
  customNamespaces: { [CAST_NAMESPACE]: cast.framework.system.MessageType.JSON },
  // The framework does not see the IFrame player, so it would consider the whole night idle.
  disableIdleTimeout: true,
  skipPlayersLoad: true,
  statusText: 'Songround'
})
