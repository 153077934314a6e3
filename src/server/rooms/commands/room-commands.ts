import { isUndefined, omitBy } from 'es-toolkit'
import { createRefusal } from '../../../shared/protocol/errors'
import { requirePermission, type Actor } from '../authorization'
import type { StoredRoom } from '../state/stored-rows'
import { closeRoom } from '../transitions/close-room'
import { applyHostTier } from '../transitions/host-tier'
import { expirePhase } from '../transitions/phases'
import { defineCommand, type RequestInput } from './define-command'

type SettingName =
  'requireApproval' | 'perPersonLimit' | 'rotation' | 'locked' | 'passwordHash' | 'scoringOn'

interface ConfigureInput {
  actor: Actor
  actorHasPremium: boolean
  /** An undefined setting keeps its value. */
  settings: Partial<Pick<StoredRoom, SettingName>>
}

export const configureRoom = defineCommand('room:update', (draft, input: ConfigureInput) => {
  requirePermission(draft, input.actor, 'configureRoom')
  if (input.settings.scoringOn && !input.actorHasPremium) throw createRefusal('premiumRequired')
  draft.updateRoom(omitBy(input.settings, isUndefined))
  applyHostTier(draft, input.actorHasPremium)
})

export const endRoom = defineCommand('room:update', (draft, input: RequestInput<'room:end'>) => {
  requirePermission(draft, input.actor, 'endRoom')
  closeRoom(draft)
})

/** A due `failoverAt` needs no step here, because every command reconciles the primary display. */
export const processDeadlines = defineCommand(
  'room:update',
  (draft, { isHostAbsent }: { isHostAbsent: boolean }) => {
    if (isHostAbsent) closeRoom(draft)
    else expirePhase(draft)
  }
)
