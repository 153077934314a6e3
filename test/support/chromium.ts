import type { LaunchOptions } from '@playwright/test'
import which from 'which'

/** Uses the system Chromium and lets it resolve loopback hosts only. */
export function getChromiumLaunchOptions(additionalArguments: string[] = []): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ...additionalArguments
    ]
  }
}
