import { loadGeofenceModule, type NativeRegion } from "../../../modules/geofence";
import type { GeofenceRegion } from "../../domain/reminders/regions";
import type { Device } from "../device";
import type { Geofence } from "../geofence";
import { encodeNotification } from "./notifeePayload";

function encodeRegion(region: GeofenceRegion, platform: Device["platform"]): NativeRegion {
  const { reminderId, lat, lng, radiusM, direction, title } = region;
  return {
    id: [reminderId, direction, lat, lng, radiusM].join(":"),
    reminderId,
    lat,
    lng,
    radiusM,
    direction,
    notifications: region.notifications.map(({ offsetMinutes, body }) => {
      // The module fills in the id and the time at the transition.
      const template = { id: "", fireAt: 0, title, body, data: { reminderId } };
      const payload = encodeNotification({ ...template, kind: "reminder" }, platform, Date.now());
      return { offsetMinutes, payloadJson: JSON.stringify(payload) };
    }),
  };
}

export function createGeofence(platform: Device["platform"]): Geofence {
  const nativeModule = loadGeofenceModule();

  return {
    setRegions: regions =>
      nativeModule.setRegions(
        JSON.stringify(regions.map(region => encodeRegion(region, platform))),
      ),
    getEvents: async () => JSON.parse(await nativeModule.getEvents()),
    acknowledgeEvents: fireIds => nativeModule.acknowledgeEvents(fireIds),
    onEvent(handler) {
      const subscription = nativeModule.addListener("onTransition", () => handler());
      return () => subscription.remove();
    },
  };
}
