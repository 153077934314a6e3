import { accountsMigration } from './001-accounts'
import { roomsMigration } from './002-rooms'
import { catalogMigration } from './003-catalog'
import { playlistsMigration } from './004-playlists'
import { billingMigration } from './005-billing'
import type { Migration } from './definitions'

/** Append only: a released migration is never edited. */
export const migrations: Migration[] = [
  accountsMigration,
  roomsMigration,
  catalogMigration,
  playlistsMigration,
  billingMigration
]
