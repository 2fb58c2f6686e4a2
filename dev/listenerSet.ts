interface ListenerSet<Event> {
  /** Returns a function that removes the listener. */
  add: (listener: (event: Event) => void) => () => void;
  emit: (event: Event) => void;
  isEmpty: () => boolean;
}

export function createListenerSet<Event>(): ListenerSet<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
    isEmpty: () => listeners.size === 0,
  };
}
