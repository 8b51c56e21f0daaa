import notifee from "@notifee/react-native";
import * as library from "react-native-permissions";

import { createPermissions } from "./permissions";

jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));
jest.mock("react-native-permissions", () => jest.requireActual("react-native-permissions/mock"));

const { ANDROID, IOS } = library.PERMISSIONS;

beforeEach(() => {
  jest.resetAllMocks();
  library.check.mockResolvedValue("granted");
  library.request.mockResolvedValue("granted");
  library.requestMultiple.mockResolvedValue({ [ANDROID.ACCESS_FINE_LOCATION]: "granted" });
  library.checkNotifications.mockResolvedValue({ status: "granted" });
  library.checkLocationAccuracy.mockResolvedValue("full");
});

describe("on Android", () => {
  test("requests fine and coarse location together", async () => {
    await createPermissions("android").requestPermission("locationWhenInUse");

    expect(library.requestMultiple).toHaveBeenCalledWith([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
  });

  test("requests background location once precise location is granted", async () => {
    await createPermissions("android").requestPermission("locationAlways");

    expect(library.request).toHaveBeenCalledWith(ANDROID.ACCESS_BACKGROUND_LOCATION);
  });

  test("does not request background location after precise location is refused", async () => {
    library.requestMultiple.mockResolvedValue({ [ANDROID.ACCESS_FINE_LOCATION]: "denied" });

    const status = await createPermissions("android").requestPermission("locationAlways");

    expect(status).toBe("requestable");
    expect(library.request).not.toHaveBeenCalled();
  });

  test("needs no background location before Android 10", async () => {
    library.check.mockResolvedValueOnce("granted").mockResolvedValueOnce("unavailable");

    expect(await createPermissions("android").getStatus("locationAlways")).toBe("granted");
  });

  test("needs no camera permission", async () => {
    library.check.mockResolvedValue("denied");

    expect(await createPermissions("android").getStatus("camera")).toBe("granted");
  });

  test("reports denied exact alarms as blocked", async () => {
    library.canScheduleExactAlarms.mockResolvedValue(false);

    expect(await createPermissions("android").getStatus("exactAlarms")).toBe("blocked");
  });

  test("reports notifications as blocked when the reminder channel is off", async () => {
    notifee.isChannelBlocked.mockImplementation(async channelId => channelId === "reminder-v1");

    expect(await createPermissions("android").getStatus("notifications")).toBe("blocked");
  });

  describe("after a request that the system blocked", () => {
    let permissions;

    beforeEach(async () => {
      permissions = createPermissions("android");
      library.requestNotifications.mockResolvedValue({ status: "blocked" });
      await permissions.requestPermission("notifications");
    });

    test("the status stays blocked", async () => {
      library.checkNotifications.mockResolvedValue({ status: "denied" });

      expect(await permissions.getStatus("notifications")).toBe("blocked");
    });

    test("a grant in the system settings is noticed", async () => {
      expect(await permissions.getStatus("notifications")).toBe("granted");
    });
  });
});

describe("on iOS", () => {
  test("requests When In Use, then Always", async () => {
    await createPermissions("ios").requestPermission("locationAlways");

    expect(library.request.mock.calls).toEqual([[IOS.LOCATION_WHEN_IN_USE], [IOS.LOCATION_ALWAYS]]);
  });

  test("reports Always with reduced accuracy as blocked", async () => {
    library.checkLocationAccuracy.mockResolvedValue("reduced");

    expect(await createPermissions("ios").getStatus("locationAlways")).toBe("blocked");
  });

  test("reports a permission that was never requested as requestable", async () => {
    library.check.mockResolvedValue("denied");

    expect(await createPermissions("ios").getStatus("camera")).toBe("requestable");
  });

  test("needs no permission for exact alarms", async () => {
    expect(await createPermissions("ios").getStatus("exactAlarms")).toBe("granted");
  });
});

test.each([
  ["notifications", "notifications"],
  ["exactAlarms", "alarms"],
  ["locationAlways", "application"],
])("opens the settings of %s on the %s page", async (name, expectedPage) => {
  await createPermissions("android").openSettings(name);

  expect(library.openSettings).toHaveBeenCalledWith(expectedPage);
});
