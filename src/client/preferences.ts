import * as z from 'zod/mini'
import { LANGUAGES } from '../shared/i18n/languages'
import { userSchema } from '../shared/protocol/accounts'
import { roomSummarySchema } from '../shared/protocol/rooms'
import type { PreferenceStorage } from './platform'

const preferenceSchemas = {
  language: z.enum(LANGUAGES),
  user: userSchema,
  recentRooms: z.object({ userId: z.string(), rooms: z.array(roomSummarySchema) })
}

type PreferenceName = keyof typeof preferenceSchemas
type Preference<Name extends PreferenceName> = z.output<(typeof preferenceSchemas)[Name]>

/** Returns null for a value that is missing, unreadable or invalid. */
export async function readPreference<Name extends PreferenceName>(
  storage: PreferenceStorage,
  name: Name
): Promise<Preference<Name> | null> {
  try {
    const json = await storage.getItem(`songround.${name}`)
    return json === null
      ? null
      : z.parse<(typeof preferenceSchemas)[Name]>(preferenceSchemas[name], JSON.parse(json))
  } catch {
    return null
  }
}

export async function writePreference<Name extends PreferenceName>(
  storage: PreferenceStorage,
  name: Name,
  value: Preference<Name> | null
): Promise<void> {
  try {
    await storage.setItem(`songround.${name}`, JSON.stringify(value))
  } catch {
    // With full or disabled storage, the value in memory still applies until the app closes.
  }
}
