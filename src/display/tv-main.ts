import { createOpenerChannel } from './embedding/opener-channel'
import { createWebViewChannel } from './embedding/webview-channel'
import { startDisplay } from './start-display'

const parameters = new URLSearchParams(location.search)
const kind = parameters.get('kind')

if (kind === 'in-app' || kind === 'android-tv') startDisplay(kind, createWebViewChannel())
else if (parameters.has('embedded') && window.opener) {
  startDisplay('browser', createOpenerChannel(window.opener))
} else startDisplay('browser')
