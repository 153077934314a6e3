import type { User } from '../../shared/protocol/accounts'
import { useClient } from '../useClient'
import { useStore } from '../useStore'

/** The signed-in user or guest; null without a session. */
export function useUser(): User | null {
  return useStore(useClient().sessions.store, state => state.session?.user ?? null)
}
