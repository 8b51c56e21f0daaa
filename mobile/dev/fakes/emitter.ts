import type { Unsubscribe } from "../../src/services/subscription";

export interface Emitter<Value> {
  subscribe(handler: (value: Value) => unknown): Unsubscribe;
  /** Calls the handlers synchronously and resolves when all of them have. */
  emit(value: Value): Promise<void>;
  hasHandlers(): boolean;
  removeHandlers(): void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const handlers = new Set<(value: Value) => unknown>();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async emit(value) {
      await Promise.all([...handlers].map(handler => handler(value)));
    },
    hasHandlers: () => handlers.size > 0,
    removeHandlers: () => handlers.clear(),
  };
}
