#!/bin/bash
set -e
cd "$SRCROOT"

if [ "$CONFIGURATION" = Debug ]; then
  export ENTRY_FILE=dev/index.js
else
  export ENTRY_FILE=index.js
fi

if [ -z "$SENTRY_AUTH_TOKEN" ]; then
  export SENTRY_DISABLE_AUTO_UPLOAD=true
fi

# Sentry's script runs React Native's bundling script, then uploads the source map.
sentry_manifest_path=$("$NODE_BINARY" --print "require.resolve('@sentry/react-native/package.json')")
/bin/bash "$(dirname "$sentry_manifest_path")/scripts/sentry-xcode.sh" \
  "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
