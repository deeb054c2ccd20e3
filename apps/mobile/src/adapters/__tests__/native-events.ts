/** An event source in the shape of React Native's. */
export function anEvent() {
  const listeners = new Set();
  return {
    listeners,
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

export function anAppState() {
  const change = anEvent();
  return {
    change,
    currentState: 'active',
    addEventListener: (_name, listener) => change.subscribe(listener),
    become(state) {
      this.currentState = state;
      change.emit(state);
    },
  };
}
