const { resolve } = require('node:path')
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')
const { withSentryConfig } = require('@sentry/react-native/metro')

const config = mergeConfig(getDefaultConfig(__dirname), {
  // The repository root holds src/shared, src/client and the hoisted node_modules.
  watchFolders: [resolve(__dirname, '..')]
})

// Adds the debug id that matches a crash report to its source map.
module.exports = withSentryConfig(config, { includeWebReplay: false })
