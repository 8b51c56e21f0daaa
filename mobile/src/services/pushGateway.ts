import type { Unsubscribe } from "./subscription";

export interface PushMessage {
  /** The account changed on another phone, so a sync is due. */
  type: "changed";
}

export interface PushGateway {
  /** Registers this installation's `token` for the signed-in user. */
  register(token: string, platform: "ios" | "android"): Promise<void>;
  unregister(): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
