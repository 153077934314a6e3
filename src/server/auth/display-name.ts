import { capitalize } from 'es-toolkit'
import { TEXT_LENGTHS } from '../../shared/limits'
import { normalizeText } from '../../shared/protocol/validation'

const FALLBACK_DISPLAY_NAME = 'Singer'
/** The local part of such an address is random. */
const APPLE_RELAY_SUFFIX = '@privaterelay.appleid.com'

interface NameSources {
  givenName?: string | null
  guestName?: string
  email: string | null
}

/** Uses only the first word of the local part, because everyone in a room sees the name. */
function deriveNameFromEmail(email: string | null): string {
  if (!email || email.endsWith(APPLE_RELAY_SUFFIX)) return FALLBACK_DISPLAY_NAME
  return capitalize(email.match(/^[a-z]+/)?.[0] ?? FALLBACK_DISPLAY_NAME)
}

/** Returns a valid display name for a new account. */
export function selectDisplayName({ givenName, guestName, email }: NameSources): string {
  const name = normalizeText(givenName ?? '') || guestName || deriveNameFromEmail(email)
  return Array.from(name).slice(0, TEXT_LENGTHS.displayName.max).join('').trim()
}
