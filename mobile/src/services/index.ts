import type { AxiosAdapter } from "axios";

import type { Connectivity } from "./connectivity";
import type { Database } from "./database";
import type { Device } from "./device";
import type { Haptics, Sounds } from "./feedback";
import type { Files } from "./files";
import type { Geofence } from "./geofence";
import type { Location } from "./location";
import type { MediaPicker } from "./mediaPicker";
import type { NativeViews } from "./nativeViews";
import type { Notifications } from "./notifications";
import type { Permissions } from "./permissions";
import type { PushGateway } from "./pushGateway";
import type { SecureStorage } from "./secureStorage";

export interface AppConfig {
  /** Has no trailing slash. */
  apiBaseUrl: string;
  /** Null when no tile server is configured. */
  mapTiles: { urlTemplate: string; attribution: string } | null;
}

/** Everything that the app needs from the device. The entry point constructs it. */
export interface Services {
  config: AppConfig;
  connectivity: Connectivity;
  database: Database;
  device: Device;
  files: Files;
  geofence: Geofence;
  haptics: Haptics;
  httpAdapter: AxiosAdapter;
  location: Location;
  mediaPicker: MediaPicker;
  notifications: Notifications;
  permissions: Permissions;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
  sounds: Sounds;
  views: NativeViews;
}
