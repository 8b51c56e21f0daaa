import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getCalendars } from "expo-localization";
import { AppState, Platform } from "react-native";
import BootSplash from "react-native-bootsplash";

import type { Device } from "../device";
import type { Unsubscribe } from "../subscription";

/** iOS is "inactive" under a permission prompt or Control Center, with the app still visible. */
function isForegroundState(state: string | null | undefined): boolean {
  return state === "active" || state === "inactive";
}

function onForegroundChange(handler: (isInForeground: boolean) => void): Unsubscribe {
  let wasInForeground = isForegroundState(AppState.currentState);
  const subscription = AppState.addEventListener("change", state => {
    if (isForegroundState(state) === wasInForeground) return;
    wasInForeground = !wasInForeground;
    handler(wasInForeground);
  });
  return () => subscription.remove();
}

function keepScreenAwake(): Unsubscribe {
  // With a tag per caller, the screen stays on until the last of them releases it.
  const tag = randomUUID();
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
}

export function createDevice(): Device {
  return {
    platform: Platform.OS === "ios" ? "ios" : "android",
    getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
    uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
    generateId: randomUUID,
    isInForeground: () => isForegroundState(AppState.currentState),
    onForegroundChange,
    keepScreenAwake,
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
  };
}
