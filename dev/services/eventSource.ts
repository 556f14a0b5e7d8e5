/** A source of events that a test or the preview page emits. */
export function createEventSource<Value>() {
  const listeners = new Set<(value: Value) => void>();

  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitValue(value: Value) {
      listeners.forEach(listener => listener(value));
    },
  };
}

/** An event source that also gives each new listener the latest value. */
export function createStateSource<Value>(initialValue: Value) {
  const source = createEventSource<Value>();
  let latestValue = initialValue;
  source.subscribe(value => (latestValue = value));

  return {
    ...source,
    subscribe(listener: (value: Value) => void) {
      listener(latestValue);
      return source.subscribe(listener);
    },
  };
}
