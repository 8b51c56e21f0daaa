import type { Unsubscribe } from "./subscription";

export interface Device {
  readonly platform: "ios" | "android";
  /** The current IANA time zone, never cached. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
  /** A random version 4 UUID. */
  generateId(): string;
  isInForeground(): boolean;
  onForegroundChange(handler: (isInForeground: boolean) => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  hideSplashScreen(): void;
}
