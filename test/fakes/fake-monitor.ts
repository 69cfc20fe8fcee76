/** A monitor adapter whose events a test emits. */
export function createFakeMonitor<Value>() {
  const listeners = new Set<(value: Value) => void>();

  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitChange(value: Value): void {
      listeners.forEach((listener) => listener(value));
    },
  };
}
