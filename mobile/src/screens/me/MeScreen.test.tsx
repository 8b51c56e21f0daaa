import { act, screen, waitFor } from "@testing-library/react-native";

import { pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { createSignedInPhone } from "../../../dev/testing/testPhone";
import { typeByLabel } from "../../../dev/testing/typeByLabel";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T09:00+01:00") });
});

async function openMe(options = {}) {
  const phone = await createSignedInPhone(options);
  await renderApp(phone);
  await pressByRole("tab", "Me");
  return phone;
}

async function goOffline(phone) {
  await act(async () => phone.services.connectivity.setOnline(false));
}

async function waitForServerUser({ api }, expectedFields) {
  await waitFor(() => expect(api.listRows("users")).toMatchObject([expectedFields]));
}

describe("settings", () => {
  test("a typed session length is saved", async () => {
    const phone = await openMe();

    await typeByLabel("Session length", "1");

    await waitForServerUser(phone, { focusMinutes: 1 });
  });

  test("a stepped break length is saved", async () => {
    const phone = await openMe();

    await pressByRole("button", "Increase break length");

    await waitForServerUser(phone, { breakMinutes: 6 });
  });

  test("a session length over 120 minutes is refused", async () => {
    const phone = await openMe();

    await typeByLabel("Session length", "121");

    expect(screen.getByText("Enter a whole number from 1 to 120")).toBeOnTheScreen();
    expect(phone.listRows("users")).toMatchObject([{ focusMinutes: 25 }]);
  });

  test("an edited name is saved", async () => {
    const phone = await openMe();
    await pressByRole("button", "Edit name");
    await typeByLabel("Name", " Robin ");

    await pressByRole("button", "Save");

    await waitForServerUser(phone, { displayName: "Robin" });
  });

  test("an empty name is refused", async () => {
    await openMe();
    await pressByRole("button", "Edit name");
    await typeByLabel("Name", " ");

    await pressByRole("button", "Save");

    expect(await screen.findByText("Enter your name")).toBeOnTheScreen();
  });

  test("the chosen appearance applies at once", async () => {
    const phone = await openMe();
    await pressByRole("button", "Appearance, System");

    await pressByRole("radio", "Dark");

    expect(phone.getState().interface.appearance).toBe("dark");
  });

  test("the time zone shows as its city", async () => {
    await openMe({ timeZone: "America/Argentina/Buenos_Aires" });

    expect(screen.getByText("Buenos Aires")).toBeOnTheScreen();
  });
});

describe("sync status", () => {
  test("offline, it counts the waiting changes", async () => {
    await goOffline(await openMe());

    await pressByRole("button", "Increase break length");

    expect(await screen.findByText("Offline · 1 change to sync")).toBeOnTheScreen();
  });

  test("a failed sync can be retried", async () => {
    const { api } = await openMe();
    api.interceptRequests(() => null);
    await pressByRole("button", "Increase break length");
    await screen.findByText("We can't reach your account");
    api.interceptRequests(null);

    await pressByRole("button", "Try now");

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  });
});

describe("export", () => {
  async function exportData() {
    await pressByRole("button", "Export my data");
    await pressByRole("button", "Export");
  }

  test("the archive is downloaded with the token and shared", async () => {
    const { services } = await openMe();

    await exportData();

    await waitFor(() => expect(services.files.sharedRequests).toHaveLength(1));
    expect(services.files.sharedRequests[0]).toEqual({
      url: "https://api.test/v1/me/export",
      headers: { Authorization: `Bearer ${await services.secureStorage.getToken()}` },
      fileName: "focus-routine-2027-01-11.zip",
      mimeType: "application/zip",
    });
  });

  test("a failed download is shown", async () => {
    const { services } = await openMe();
    services.files.failNextWrite(new Error("No space left"));

    await exportData();

    expect(await screen.findByText("Couldn't export your data")).toBeOnTheScreen();
  });
});

describe("sign out", () => {
  test("it returns to Sign-in with a cleared phone", async () => {
    const phone = await openMe();
    await pressByRole("button", "Sign out");
    await screen.findByText(/Everything is saved/);

    await pressByRole("button", "Sign out now");

    expect(await screen.findByRole("button", { name: "Sign in with account" })).toBeOnTheScreen();
    expect(phone.listRows("users")).toEqual([]);
  });

  test("it first says how many changes are unsynced", async () => {
    const phone = await openMe();
    await goOffline(phone);
    await pressByRole("button", "Increase break length");

    await pressByRole("button", "Sign out");

    expect(await screen.findByText(/You'd lose 1 unsynced change/)).toBeOnTheScreen();
    expect(phone.getState().auth.status).toBe("signedIn");
  });
});

describe("account deletion", () => {
  async function confirmDeletion() {
    await pressByRole("button", "Delete account");
    await pressByRole("button", "Delete everything");
  }

  test("Keep account deletes nothing", async () => {
    const { api } = await openMe();

    await pressByRole("button", "Delete account");
    await pressByRole("button", "Keep account");

    expect(api.listRows("users")).toHaveLength(1);
  });

  test("confirming clears the server and the phone", async () => {
    const phone = await openMe();

    await confirmDeletion();

    expect(await screen.findByText("Your account and all its data are deleted")).toBeOnTheScreen();
    expect(phone.api.listRows("users")).toEqual([]);
    expect(phone.listRows("users")).toEqual([]);
  });

  test("offline, it says so and deletes nothing", async () => {
    const phone = await openMe();
    await goOffline(phone);

    await confirmDeletion();

    expect(await screen.findByText(/You're offline, so nothing was deleted/)).toBeOnTheScreen();
    expect(phone.listRows("users")).toHaveLength(1);
  });

  test("a lost reply still ends on Sign-in", async () => {
    const { api } = await openMe();
    api.interceptRequests(({ route }, forward) => {
      const reply = forward();
      return route === "DELETE /v1/me" ? null : reply;
    });

    await confirmDeletion();

    expect(await screen.findByRole("button", { name: "Sign in with account" })).toBeOnTheScreen();
  });
});
