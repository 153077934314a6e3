/** A value with subscribers, in the form that `useSyncExternalStore` reads. */
export class Store<State extends object> {
  private readonly listeners = new Set<() => void>()

  constructor(private state: State) {}

  getState = (): State => this.state

  updateState(changes: Partial<State>): void {
    this.state = { ...this.state, ...changes }
    this.listeners.forEach(listener => listener())
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }
}
