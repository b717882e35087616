/** State kept outside React, so that a change re-renders only the components that select it. */
export class ExternalStore<State extends object> {
  private state: State;
  private readonly listeners = new Set<() => void>();

  constructor(initialState: State) {
    this.state = initialState;
  }

  getState(): State {
    return this.state;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  protected setState(changes: Partial<State>): void {
    this.state = {...this.state, ...changes};
    this.listeners.forEach(listener => listener());
  }
}
