import type { Connectivity } from "../../src/services/connectivity";
import { createEmitter } from "./emitter";
import type { SystemStore } from "./systemState";

export interface FakeConnectivity extends Connectivity {
  readonly isOnline: boolean;
  setOnline(isOnline: boolean): void;
  removeHandlers(): void;
}

export function createFakeConnectivity(store: SystemStore): FakeConnectivity {
  const emitter = createEmitter<boolean>();
  return {
    get isOnline() {
      return store.getState().isOnline;
    },
    onChange(handler) {
      handler(store.getState().isOnline);
      return emitter.subscribe(handler);
    },
    setOnline(isOnline) {
      store.setState({ isOnline });
      void emitter.emit(isOnline);
    },
    removeHandlers: emitter.removeHandlers,
  };
}
