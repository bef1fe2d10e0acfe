import { useSyncExternalStore } from 'react';

export interface Observable<Value> {
  get: () => Value;
  set: (value: Value) => void;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (value: Value, previous: Value) => void) => () => void;
}

/** A value that lives outside React, such as the session. */
export function observable<Value>(initial: Value): Observable<Value> {
  let current = initial;
  const listeners = new Set<(value: Value, previous: Value) => void>();
  return {
    get: () => current,
    set(value) {
      const previous = current;
      current = value;
      if (value !== previous) listeners.forEach((listener) => listener(value, previous));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function useObservable<Value>({ subscribe, get }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}
