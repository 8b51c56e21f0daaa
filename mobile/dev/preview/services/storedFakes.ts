import {
  createFakeDeviceServices,
  type FakeDeviceOptions,
  type FakeDeviceServices,
} from "../../fakes";
import { apiBaseUrl, getStorageKey } from "../settings";

const STATE_KEY = getStorageKey("systemState");
const MAX_STORED_DELIVERY_COUNT = 200;

const FIRST_LAUNCH_STATE: FakeDeviceOptions = {
  uses24HourClock: !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions()
    .hour12,
  permissionStatuses: {
    notifications: "requestable",
    camera: "requestable",
    locationWhenInUse: "requestable",
    locationAlways: "requestable",
  },
};

/** The fakes, with their operating system state kept in localStorage. */
export function createStoredFakes(): FakeDeviceServices {
  const browserTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const storedState: FakeDeviceOptions = JSON.parse(localStorage.getItem(STATE_KEY) ?? "{}");
  const fakes = createFakeDeviceServices({
    ...FIRST_LAUNCH_STATE,
    timeZone: browserTimeZone,
    ...storedState,
    isInForeground: !document.hidden,
    config: {
      apiBaseUrl,
      mapTiles: {
        urlTemplate: `${apiBaseUrl}/dev/tiles/{z}/{x}/{y}.png`,
        attribution: "Stand-in map tiles",
      },
    },
  });

  fakes.systemStore.subscribe(() => {
    const { timeZone, deliveredNotifications, ...state } = fakes.systemStore.getState();
    const stateToStore: FakeDeviceOptions = {
      ...state,
      deliveredNotifications: deliveredNotifications.slice(-MAX_STORED_DELIVERY_COUNT),
      // Only a zone that was set by hand is stored. Otherwise the phone follows the browser.
      ...(timeZone !== browserTimeZone && { timeZone }),
    };
    localStorage.setItem(STATE_KEY, JSON.stringify(stateToStore));
  });
  document.addEventListener("visibilitychange", () => fakes.device.setForeground(!document.hidden));
  return fakes;
}
