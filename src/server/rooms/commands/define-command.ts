import type { RequestName, RequestPayload } from '../../../shared/protocol/events'
import type { UpdateEventName } from '../../../shared/protocol/update-events'
import type { Actor } from '../authorization'
import { RoomDraft, type CommandEnvironment } from '../state/room-draft'
import type { RoomState } from '../state/room-state'
import type { RoomChanges } from '../state/stored-rows'
import { reconcileBackgroundPause } from '../transitions/pause'
import { startNextEntry } from '../transitions/phases'
import { reconcilePrimaryDisplay } from '../transitions/primary-display'

export interface CommandOutcome<Result> {
  /** Null when the command changes nothing. */
  changes: RoomChanges | null
  eventName: UpdateEventName
  result: Result
}

/** A pure function: it returns the changed rows or throws a refusal, and never mutates `state`. */
export type Command<Input, Result = void> = (
  state: RoomState,
  input: Input,
  environment: CommandEnvironment
) => CommandOutcome<Result>

export type RequestInput<Name extends RequestName> = RequestPayload<Name> & { actor: Actor }

/** Creates a command that runs `editDraft` and then the transitions that any change can trigger. */
export function defineCommand<Input, Result = void>(
  eventName: UpdateEventName,
  editDraft: (draft: RoomDraft, input: Input) => Result
): Command<Input, Result> {
  return (state, input, environment) => {
    const draft = new RoomDraft(state, environment)
    const result = editDraft(draft, input)
    reconcilePrimaryDisplay(draft)
    startNextEntry(draft)
    reconcileBackgroundPause(draft)
    const changes = draft.collectChanges()
    return {
      changes,
      eventName: changes?.room.phase === 'rating' ? 'rating:open' : eventName,
      result
    }
  }
}
