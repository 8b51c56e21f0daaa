import notifee from "@notifee/react-native";
import {
  canScheduleExactAlarms,
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  type PermissionStatus as LibraryStatus,
  request,
  requestMultiple,
  requestNotifications,
} from "react-native-permissions";

import type { Device } from "../device";
import type { PermissionName, Permissions, PermissionStatus } from "../permissions";
import { getChannelId } from "./notificationKinds";

const { ANDROID, IOS } = PERMISSIONS;

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: "granted",
  limited: "granted",
  unavailable: "granted",
  denied: "requestable",
  blocked: "blocked",
};

/** One thing that a permission needs. A requirement without `request` has no system prompt. */
interface Requirement {
  check(): Promise<LibraryStatus>;
  request?(): Promise<LibraryStatus>;
}

function requirePermission(permission: Parameters<typeof check>[0]): Requirement {
  return { check: () => check(permission), request: () => request(permission) };
}

function requireSetting(isEnabled: () => Promise<boolean>): Requirement {
  return { check: async () => ((await isEnabled()) ? "granted" : "blocked") };
}

const NOTIFICATIONS: Requirement = {
  check: async () => (await checkNotifications()).status,
  request: async () => (await requestNotifications(["alert", "sound"])).status,
};

const ANDROID_FINE_LOCATION: Requirement = {
  check: () => check(ANDROID.ACCESS_FINE_LOCATION),
  async request() {
    // Android 12 ignores a request for fine location that does not include coarse location.
    const statuses = await requestMultiple([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
    return statuses[ANDROID.ACCESS_FINE_LOCATION];
  },
};

/** In the order in which the system accepts their requests. */
const REQUIREMENTS: Record<Device["platform"], Record<PermissionName, Requirement[]>> = {
  android: {
    notifications: [
      NOTIFICATIONS,
      requireSetting(async () => !(await notifee.isChannelBlocked(getChannelId("reminder")))),
    ],
    exactAlarms: [requireSetting(() => canScheduleExactAlarms())],
    // The system's camera app takes the picture.
    camera: [],
    locationWhenInUse: [ANDROID_FINE_LOCATION],
    locationAlways: [ANDROID_FINE_LOCATION, requirePermission(ANDROID.ACCESS_BACKGROUND_LOCATION)],
  },
  ios: {
    notifications: [NOTIFICATIONS],
    exactAlarms: [],
    camera: [requirePermission(IOS.CAMERA)],
    locationWhenInUse: [requirePermission(IOS.LOCATION_WHEN_IN_USE)],
    locationAlways: [
      requirePermission(IOS.LOCATION_WHEN_IN_USE),
      requirePermission(IOS.LOCATION_ALWAYS),
      // Reduced accuracy disables region monitoring.
      requireSetting(async () => (await checkLocationAccuracy()) === "full"),
    ],
  },
};

const SETTINGS_PAGES: Partial<Record<PermissionName, "notifications" | "alarms">> = {
  notifications: "notifications",
  exactAlarms: "alarms",
};

export function createPermissions(platform: Device["platform"]): Permissions {
  // On Android only a request reveals that the system has stopped prompting.
  const blockedRequirements = new Set<Requirement>();

  async function checkRequirement(requirement: Requirement): Promise<PermissionStatus> {
    const status = STATUSES[await requirement.check()];
    if (status === "granted") blockedRequirements.delete(requirement);
    return blockedRequirements.has(requirement) ? "blocked" : status;
  }

  async function requestRequirement(requirement: Requirement): Promise<PermissionStatus> {
    const status = STATUSES[await (requirement.request ?? requirement.check)()];
    if (status === "blocked") blockedRequirements.add(requirement);
    else blockedRequirements.delete(requirement);
    return status;
  }

  /** Stops at the first requirement that is not granted. */
  async function resolveStatus(
    name: PermissionName,
    resolveRequirement: (requirement: Requirement) => Promise<PermissionStatus>,
  ): Promise<PermissionStatus> {
    for (const requirement of REQUIREMENTS[platform][name]) {
      const status = await resolveRequirement(requirement);
      if (status !== "granted") return status;
    }
    return "granted";
  }

  return {
    getStatus: name => resolveStatus(name, checkRequirement),
    requestPermission: name => resolveStatus(name, requestRequirement),
    openSettings: name => openSettings(SETTINGS_PAGES[name] ?? "application"),
  };
}
