import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import { App } from './App'
import { castAppId, name, sentryDsn, serverUrl } from './app.json'
import { startCrashReports } from './src/native/crash-reports'
import { storeBilling } from './src/native/store-billing'
import { createClientPlatform } from './src/platform/client-platform'

startCrashReports(sentryDsn)

const platform = createClientPlatform(serverUrl)
const services = { billing: storeBilling, castAppId }

AppRegistry.registerComponent(name, () => () => createElement(App, { platform, services }))
