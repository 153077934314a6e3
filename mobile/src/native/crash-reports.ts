import * as Sentry from '@sentry/react-native'
import { pick } from 'es-toolkit'

/** False for a frame that the SDK parsed from `message`, with which `Error.stack` starts. */
function isCodeFrame({ lineno, colno }: Sentry.StackFrame, message: string): boolean {
  return colno !== undefined && !message.includes(`:${lineno}:`)
}

/** Omits `value`: an error message can quote a name, a link or a search query. */
function redactException(exception: Sentry.Exception): Sentry.Exception {
  const { type, value = '', stacktrace, mechanism } = exception
  return {
    type,
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.filter(frame => isCodeFrame(frame, value))
    },
    mechanism: mechanism && pick(mechanism, ['type', 'handled'])
  }
}

/** Keeps an allowlist of fields, so a field that a later SDK version adds is not sent. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { os = {}, device = {} } = event.contexts ?? {}
  return {
    ...pick(event, ['type', 'event_id', 'timestamp', 'level', 'platform', 'sdk']),
    ...pick(event, ['release', 'dist', 'environment', 'debug_meta']),
    contexts: { os: pick(os, ['name', 'version']), device: pick(device, ['family', 'model']) },
    exception: { values: event.exception?.values?.map(redactException) }
  }
}

/** Reports uncaught JavaScript errors to `dsn`. Does nothing when `dsn` is empty. */
export function startCrashReports(dsn: string): void {
  if (!dsn) return
  Sentry.init({
    dsn,
    beforeSend: redactEvent,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    // The native SDKs' own events bypass `beforeSend` and carry an installation id.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false
  })
}
