import type { AppConfig, Services } from "../../src/services";
import { createFakeConnectivity, type FakeConnectivity } from "./connectivity";
import { createFakeDevice, type FakeDevice } from "./device";
import { createFakeHaptics, createFakeSounds, type FakeHaptics, type FakeSounds } from "./feedback";
import { createFakeFiles, type FakeFiles } from "./files";
import { createFakeGeofence, type FakeGeofence } from "./geofence";
import { createFakeLocation, type FakeLocation } from "./location";
import { createFakeMediaPicker, type FakeMediaPicker } from "./mediaPicker";
import { fakeNativeViews } from "./nativeViews";
import { createFakeNotifications, type FakeNotifications } from "./notifications";
import { createFakePermissions, type FakePermissions } from "./permissions";
import { createFakePushGateway, type FakePushGateway } from "./pushGateway";
import { createFakeSecureStorage } from "./secureStorage";
import {
  createSystemStore,
  DEFAULT_SYSTEM_STATE,
  type SystemState,
  type SystemStore,
} from "./systemState";

export { createSqlJsDatabase } from "./sqlJsDatabase";

/** Defaults: Android, Europe/Berlin, online, in the foreground, every permission granted. */
export interface FakeDeviceOptions extends Partial<Omit<SystemState, "permissionStatuses">> {
  permissionStatuses?: Partial<SystemState["permissionStatuses"]>;
  config?: Partial<AppConfig>;
}

/** The fakes stand for the operating system: a new runtime on the same fakes is a relaunch. */
export interface FakeDeviceServices extends Omit<Services, "httpAdapter" | "database"> {
  connectivity: FakeConnectivity;
  device: FakeDevice;
  files: FakeFiles;
  geofence: FakeGeofence;
  haptics: FakeHaptics;
  location: FakeLocation;
  mediaPicker: FakeMediaPicker;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  pushGateway: FakePushGateway;
  sounds: FakeSounds;
  systemStore: SystemStore;
  /** Drops the running app's subscriptions. Notifications and geofences go on without it. */
  terminateApp(): void;
  /** Also clears the delivery timer, which would keep a test process alive. */
  disposeFakes(): void;
}

const DEFAULT_CONFIG: AppConfig = {
  apiBaseUrl: "https://api.test",
  mapTiles: { urlTemplate: "https://tiles.test/{z}/{x}/{y}.png", attribution: "Test tiles" },
};

export function createFakeDeviceServices(options: FakeDeviceOptions = {}): FakeDeviceServices {
  const { config, permissionStatuses, ...state } = options;
  const store = createSystemStore({
    ...DEFAULT_SYSTEM_STATE,
    ...state,
    permissionStatuses: { ...DEFAULT_SYSTEM_STATE.permissionStatuses, ...permissionStatuses },
  });
  const connectivity = createFakeConnectivity(store);
  const device: FakeDevice = createFakeDevice(store, zone => notifications.changeTimeZone(zone));
  const permissions = createFakePermissions(store);
  const notifications = createFakeNotifications(store, device, permissions);
  const geofence = createFakeGeofence({ store, device, notifications, permissions });
  const pushGateway = createFakePushGateway();
  const sounds = createFakeSounds();

  function terminateApp(): void {
    for (const fake of [connectivity, device, notifications, geofence, pushGateway]) {
      fake.removeHandlers();
    }
    sounds.stopSound();
  }

  return {
    config: { ...DEFAULT_CONFIG, ...config },
    connectivity,
    device,
    files: createFakeFiles(),
    geofence,
    haptics: createFakeHaptics(),
    location: createFakeLocation(store, permissions),
    mediaPicker: createFakeMediaPicker(permissions),
    notifications,
    permissions,
    pushGateway,
    secureStorage: createFakeSecureStorage(store),
    sounds,
    views: fakeNativeViews,
    systemStore: store,
    terminateApp,
    disposeFakes() {
      terminateApp();
      notifications.clearTimer();
    },
  };
}
