import * as z from 'zod/mini'

const COOKIE_LIFETIME_SEC = 365 * 24 * 60 * 60

const credentialsSchema = z.object({ displayId: z.string(), token: z.string() })
export type DisplayCredentials = z.infer<typeof credentialsSchema>

function readCookie(name: string): string | null {
  const cookie = document.cookie.split('; ').find(pair => pair.startsWith(`${name}=`))
  return cookie ? decodeURIComponent(cookie.slice(name.length + 1)) : null
}

function writeCookie(name: string, value: string): void {
  const attributes = `Max-Age=${COOKIE_LIFETIME_SEC}; Path=${location.pathname}; SameSite=Strict`
  document.cookie = `${name}=${encodeURIComponent(value)}; ${attributes}`
}

/** Returns null if the storage is disabled, or its value is absent or malformed. */
function parseCredentials(readValue: () => string | null): DisplayCredentials | null {
  try {
    return z.parse(credentialsSchema, JSON.parse(readValue() ?? ''))
  } catch {
    return null
  }
}

export function loadCredentials(storageKey: string): DisplayCredentials | null {
  return (
    parseCredentials(() => localStorage.getItem(storageKey)) ??
    parseCredentials(() => readCookie(storageKey))
  )
}

/** Uses a cookie in the TV browsers that disable localStorage. */
export function saveCredentials(storageKey: string, credentials: DisplayCredentials): void {
  const value = JSON.stringify(credentials)
  try {
    localStorage.setItem(storageKey, value)
  } catch {
    writeCookie(storageKey, value)
  }
}
