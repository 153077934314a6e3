// The Podfile writes this output to ios/AppConfig.xcconfig.
import { createXcconfig, readMobileJson } from './native-settings.mjs'

console.log(createXcconfig(readMobileJson('app.json'), readMobileJson('package.json').version))
