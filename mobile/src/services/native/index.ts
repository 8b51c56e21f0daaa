import axios from "axios";
import Config from "react-native-config";

import type { Services } from "../index";
import { parseConfig } from "./config";
import { createConnectivity } from "./connectivity";
import { openDatabase } from "./database";
import { createDevice } from "./device";
import { createFiles } from "./files";
import { createGeofence } from "./geofence";
import { createHaptics } from "./haptics";
import { createLocation } from "./location";
import { createMediaPicker } from "./mediaPicker";
import { createNotifications } from "./notifications";
import { createPermissions } from "./permissions";
import { createPushGateway } from "./pushGateway";
import { RiveMascot } from "./RiveMascot";
import { createSecureStorage } from "./secureStorage";
import { createSounds } from "./sounds";
import { VideoPlayer } from "./VideoPlayer";

export function createNativeServices(): Services {
  const config = parseConfig(Config, { isDevelopment: __DEV__ });
  const device = createDevice();
  // Only XMLHttpRequest reports upload progress and reads FormData files from their URIs.
  const httpAdapter = axios.getAdapter("xhr");
  const permissions = createPermissions(device.platform);
  const secureStorage = createSecureStorage();

  return {
    config,
    connectivity: createConnectivity(),
    database: openDatabase(),
    device,
    files: createFiles(),
    geofence: createGeofence(device.platform),
    haptics: createHaptics(),
    httpAdapter,
    location: createLocation(),
    mediaPicker: createMediaPicker(permissions),
    notifications: createNotifications(device.platform),
    permissions,
    pushGateway: createPushGateway({ config, device, httpAdapter, secureStorage }),
    secureStorage,
    sounds: createSounds(),
    views: { MascotAnimation: RiveMascot, VideoPlayer },
  };
}
