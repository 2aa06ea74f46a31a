interface Observable<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => () => void;
}

/** Listeners are called only when the value changes. */
export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue: (value) => {
      if (value === currentValue) return;
      currentValue = value;
      [...listeners].forEach((listener) => listener(value));
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
