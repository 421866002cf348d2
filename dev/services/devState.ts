export interface DevState<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

/** Observable state of a stand-in. It is kept in localStorage, so it survives a reload as the phone's would. */
export function createDevState<Value>(name: string, initialValue: Value): DevState<Value> {
  const storageKey = `quiltday.dev.${name}`;
  const storedJson = localStorage.getItem(storageKey);
  let currentValue = storedJson === null ? initialValue : (JSON.parse(storedJson) as Value);
  const listeners = new Set<() => void>();

  return {
    get: () => currentValue,
    set: (value) => {
      currentValue = value;
      localStorage.setItem(storageKey, JSON.stringify(value));
      for (const listener of listeners) listener();
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
