import { createElement } from 'react'
import { AppRegistry, NativeModules } from 'react-native'
import { App } from '../App'
import { castAppId, name } from '../app.json'
import { storeBilling } from '../src/native/store-billing'
import { createClientPlatform } from '../src/platform/client-platform'
import { addTestLoginMenuItems } from './test-logins'

const DEV_SERVER_PORT = 3000

const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL)
const platform = createClientPlatform(`http://${metroUrl.hostname}:${DEV_SERVER_PORT}`)
const services = { castAppId, billing: storeBilling }

addTestLoginMenuItems(platform)

AppRegistry.registerComponent(name, () => () => createElement(App, { platform, services }))
