// Usage: node check-release.mjs android|ios. Gradle and Xcode run it before a release build.
import { listReleaseErrors, readMobileJson } from './native-settings.mjs'

const errors = listReleaseErrors(readMobileJson('app.json'), process.argv[2], process.env)
for (const error of errors) console.error(`error: ${error}`)
if (errors.length > 0) process.exitCode = 1
