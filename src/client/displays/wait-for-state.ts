import type { Store } from '../store'

/** Resolves to true once the state satisfies `predicate`, or to false after `timeoutMs`. */
export function waitForState<State extends object>(
  store: Store<State>,
  predicate: (state: State) => boolean,
  timeoutMs: number
): Promise<boolean> {
  return new Promise(resolve => {
    if (predicate(store.getState())) return resolve(true)
    const finishWaiting = (isSatisfied: boolean): void => {
      clearTimeout(timer)
      unsubscribe()
      resolve(isSatisfied)
    }
    const timer = setTimeout(() => finishWaiting(false), timeoutMs)
    const unsubscribe = store.subscribe(() => predicate(store.getState()) && finishWaiting(true))
  })
}
