import type { Coordinates } from "../../src/domain/mapCamera";
import type { PlannedNotification } from "../../src/domain/notifications/types";
import type { GeofenceRegion } from "../../src/domain/reminders/regions";
import type { GeofenceEvent } from "../../src/services/geofence";
import type { PermissionName, PermissionStatus } from "../../src/services/permissions";
import type { Unsubscribe } from "../../src/services/subscription";
import { createEmitter } from "./emitter";

export interface PendingNotification {
  notification: PlannedNotification;
  /** False when Android scheduled it without the exactAlarms permission. */
  isExact: boolean;
  /** Only for a recurring trigger. */
  recurrence?: { wallClock: string; lastCheckedAt: number };
}

export interface DeliveredNotification extends PlannedNotification {
  /** Epoch milliseconds. */
  deliveredAt: number;
}

/** What the operating system keeps while the app is not running. It is serializable as JSON. */
export interface SystemState {
  platform: "ios" | "android";
  timeZone: string;
  uses24HourClock: boolean;
  isOnline: boolean;
  isInForeground: boolean;
  token: string | null;
  /** Null stands for location services that are switched off. */
  coordinates: Coordinates | null;
  permissionStatuses: Record<PermissionName, PermissionStatus>;
  pendingNotifications: PendingNotification[];
  displayedNotifications: PlannedNotification[];
  deliveredNotifications: DeliveredNotification[];
  geofenceRegions: GeofenceRegion[];
  geofenceEvents: GeofenceEvent[];
  /** Epoch milliseconds by reminder id. */
  geofenceFireTimes: Record<string, number>;
}

export interface SystemStore {
  getState(): SystemState;
  setState(changes: Partial<SystemState>): void;
  subscribe(handler: () => void): Unsubscribe;
}

export const DEFAULT_SYSTEM_STATE: SystemState = {
  platform: "android",
  timeZone: "Europe/Berlin",
  uses24HourClock: true,
  isOnline: true,
  isInForeground: true,
  token: null,
  coordinates: { lat: 52.52, lng: 13.405 },
  permissionStatuses: {
    notifications: "granted",
    exactAlarms: "granted",
    camera: "granted",
    locationWhenInUse: "granted",
    locationAlways: "granted",
  },
  pendingNotifications: [],
  displayedNotifications: [],
  deliveredNotifications: [],
  geofenceRegions: [],
  geofenceEvents: [],
  geofenceFireTimes: {},
};

export function createSystemStore(initialState: SystemState): SystemStore {
  let state = initialState;
  const emitter = createEmitter();
  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      void emitter.emit();
    },
    subscribe: emitter.subscribe,
  };
}
