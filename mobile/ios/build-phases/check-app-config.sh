#!/bin/bash
set -eo pipefail
cd "$SRCROOT"

if ! "$NODE_BINARY" ../scripts/print-xcconfig.mjs | diff - AppConfig.xcconfig; then
  echo "error: AppConfig.xcconfig does not match app.json and package.json. Run pod install." >&2
  exit 1
fi

if [ "$CONFIGURATION" = Release ]; then
  "$NODE_BINARY" ../scripts/check-release.mjs ios
fi
