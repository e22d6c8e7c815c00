export interface ObservableValue<Value> {
  get(): Value;
  set(value: Value): void;
  /** Calls `listener` with the current value, then on each change. */
  subscribe(listener: (value: Value) => void): () => void;
  getListenerCount(): number;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      [...listeners].forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
    getListenerCount: () => listeners.size,
  };
}
