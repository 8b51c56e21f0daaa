import type { PushGateway, PushMessage } from "../../src/services/pushGateway";
import { createEmitter } from "./emitter";

export interface FakePushGateway extends PushGateway {
  /** Every call of `register`, in order. */
  readonly registrations: { token: string; platform: "ios" | "android" }[];
  readonly isRegistered: boolean;
  /** Reaches the app only while it is registered. */
  emitMessage(message?: PushMessage): void;
  removeHandlers(): void;
}

export function createFakePushGateway(): FakePushGateway {
  const emitter = createEmitter<PushMessage>();
  const registrations: FakePushGateway["registrations"] = [];
  let isRegistered = false;
  return {
    registrations,
    get isRegistered() {
      return isRegistered;
    },
    async register(token, platform) {
      registrations.push({ token, platform });
      isRegistered = true;
    },
    async unregister() {
      isRegistered = false;
    },
    onMessage: emitter.subscribe,
    emitMessage(message = { type: "changed" }) {
      if (isRegistered) void emitter.emit(message);
    },
    removeHandlers: emitter.removeHandlers,
  };
}
