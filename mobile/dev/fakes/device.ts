import { v4 as generateUuid } from "uuid";

import type { Device } from "../../src/services/device";
import { createEmitter } from "./emitter";
import type { SystemStore } from "./systemState";

export interface FakeDevice extends Device {
  readonly isScreenKeptAwake: boolean;
  readonly isSplashScreenVisible: boolean;
  setTimeZone(timeZone: string): void;
  setForeground(isInForeground: boolean): void;
  removeHandlers(): void;
}

export function createFakeDevice(
  store: SystemStore,
  setTimeZone: FakeDevice["setTimeZone"],
): FakeDevice {
  const emitter = createEmitter<boolean>();
  let wakeLockCount = 0;
  let isSplashScreenVisible = true;
  return {
    get platform() {
      return store.getState().platform;
    },
    get isScreenKeptAwake() {
      return wakeLockCount > 0;
    },
    get isSplashScreenVisible() {
      return isSplashScreenVisible;
    },
    getTimeZone: () => store.getState().timeZone,
    uses24HourClock: () => store.getState().uses24HourClock,
    generateId: () => generateUuid(),
    isInForeground: () => store.getState().isInForeground,
    onForegroundChange: emitter.subscribe,
    keepScreenAwake() {
      wakeLockCount += 1;
      return () => {
        wakeLockCount -= 1;
      };
    },
    hideSplashScreen() {
      isSplashScreenVisible = false;
    },
    setTimeZone,
    setForeground(isInForeground) {
      store.setState({ isInForeground });
      void emitter.emit(isInForeground);
    },
    removeHandlers: emitter.removeHandlers,
  };
}
