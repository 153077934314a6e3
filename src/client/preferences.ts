import * as z from 'zod/mini'
import { LANGUAGES, type Language } from '../shared/i18n/languages'
import { userSchema, type User } from '../shared/protocol/accounts'
import { roomSummarySchema, type RoomSummary } from '../shared/protocol/rooms'
import type { PreferenceStorage } from './platform'

interface Preferences {
  language: Language
  user: User
  recentRooms: { userId: string; rooms: RoomSummary[] }
  lastRating: { userId: string; entryId: string; stars: number }
}

const preferenceSchemas: { [Name in keyof Preferences]: z.ZodMiniType<Preferences[Name]> } = {
  language: z.enum(LANGUAGES),
  user: userSchema,
  recentRooms: z.object({ userId: z.string(), rooms: z.array(roomSummarySchema) }),
  lastRating: z.object({ userId: z.string(), entryId: z.string(), stars: z.number() })
}

/** Returns null for a value that is missing, unreadable or invalid. */
export async function readPreference<Name extends keyof Preferences>(
  storage: PreferenceStorage,
  name: Name
): Promise<Preferences[Name] | null> {
  try {
    const json = await storage.getItem(`songround.${name}`)
    return json === null ? null : preferenceSchemas[name].parse(JSON.parse(json))
  } catch {
    return null
  }
}

export async function writePreference<Name extends keyof Preferences>(
  storage: PreferenceStorage,
  name: Name,
  value: Preferences[Name] | null
): Promise<void> {
  try {
    await storage.setItem(`songround.${name}`, JSON.stringify(value))
  } catch {
    // With full or disabled storage, the value in memory still applies until the app closes.
  }
}
