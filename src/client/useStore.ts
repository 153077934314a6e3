import { useSyncExternalStore } from 'react'
import type { Store } from './store'

/** Re-renders when the selected value changes. `selectValue` must not create a new object. */
export function useStore<State extends object, Value>(
  store: Store<State>,
  selectValue: (state: State) => Value
): Value {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()))
}
