import type { GeofenceRegion } from "../../src/domain/reminders/regions";
import type { Geofence, GeofenceEvent } from "../../src/services/geofence";
import type { FakeDevice } from "./device";
import { createEmitter } from "./emitter";
import type { FakeNotifications } from "./notifications";
import type { FakePermissions } from "./permissions";
import type { SystemStore } from "./systemState";

const MINUTE_MS = 60_000;
const DEBOUNCE_MS = 10 * MINUTE_MS;

export interface FakeGeofence extends Geofence {
  readonly regions: GeofenceRegion[];
  /** Crosses the boundary of a reminder's region. Resolves to null when the module ignores it. */
  simulateTransition(
    reminderId: string,
    direction: GeofenceRegion["direction"],
  ): Promise<GeofenceEvent | null>;
  removeHandlers(): void;
}

interface Dependencies {
  store: SystemStore;
  device: FakeDevice;
  notifications: FakeNotifications;
  permissions: FakePermissions;
}

export function createFakeGeofence(dependencies: Dependencies): FakeGeofence {
  const { store, device, notifications, permissions } = dependencies;
  const emitter = createEmitter();

  async function postNotifications(region: GeofenceRegion, event: GeofenceEvent): Promise<void> {
    const { fireId, reminderId, firedAt } = event;
    const requests = region.notifications.map(({ offsetMinutes, body }, index) => {
      const post =
        offsetMinutes === 0
          ? notifications.displayNotification
          : notifications.scheduleNotification;
      return post({
        id: `fire:${fireId}:${index}`,
        kind: "reminder",
        title: region.title,
        body,
        fireAt: firedAt + offsetMinutes * MINUTE_MS,
        data: { reminderId, fireId },
      });
    });
    await Promise.all(requests);
  }

  return {
    get regions() {
      return store.getState().geofenceRegions;
    },
    setRegions: async geofenceRegions => store.setState({ geofenceRegions }),
    getEvents: async () => store.getState().geofenceEvents,
    async acknowledgeEvents(fireIds) {
      const { geofenceEvents } = store.getState();
      store.setState({ geofenceEvents: geofenceEvents.filter(e => !fireIds.includes(e.fireId)) });
    },
    onEvent: emitter.subscribe,
    async simulateTransition(reminderId, direction) {
      const { geofenceRegions, geofenceEvents, geofenceFireTimes } = store.getState();
      const region = geofenceRegions.find(candidate => candidate.reminderId === reminderId);
      const firedAt = Date.now();
      if (region?.direction !== direction || !permissions.isGranted("locationAlways")) return null;
      if (firedAt - (geofenceFireTimes[reminderId] ?? -Infinity) < DEBOUNCE_MS) return null;

      const event = { fireId: device.generateId(), reminderId, firedAt };
      store.setState({
        geofenceEvents: [...geofenceEvents, event],
        geofenceFireTimes: { ...geofenceFireTimes, [reminderId]: firedAt },
      });
      await postNotifications(region, event);
      await emitter.emit();
      return event;
    },
    removeHandlers: emitter.removeHandlers,
  };
}
