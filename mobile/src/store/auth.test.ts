import { buildTask, storeTasks } from "../../dev/testing/rows";
import { createSignedInPhone, createTestPhone } from "../../dev/testing/testPhone";
import { deleteAccount, signOut } from "./auth";
import { startSession } from "./timer";

const getAuthStatus = phone => phone.getState().auth.status;

function throwDiskFull() {
  throw new Error("database or disk is full");
}

beforeEach(() => jest.useFakeTimers());

async function createExpiredPhone() {
  const phone = await createSignedInPhone();
  phone.api.expireTokens();
  storeTasks(phone, [buildTask()]);
  await phone.runSync();
  return phone;
}

test("the app opens signed in while offline", async () => {
  const phone = await createSignedInPhone();
  phone.services.connectivity.setOnline(false);
  phone.relaunchApp();

  expect(getAuthStatus(phone)).toBe("signedIn");
});

test("a token left in the keychain by an earlier installation is deleted at launch", async () => {
  const phone = await createTestPhone();
  await phone.services.secureStorage.setToken("earlier-token");
  phone.relaunchApp();

  expect(await phone.services.secureStorage.getToken()).toBeNull();
});

test("a row that a closing screen writes after sign-out never reaches the next user", async () => {
  const phone = await createSignedInPhone();
  await phone.dispatch(signOut());
  storeTasks(phone, [buildTask()]);

  await phone.signUp("other@example.com");

  expect(phone.api.listRows("tasks")).toEqual([]);
});

describe("after the token expired", () => {
  test("the app asks for a sign-in", async () => {
    expect(getAuthStatus(await createExpiredPhone())).toBe("expired");
  });

  test("queued changes are sent when the same user signs in", async () => {
    const phone = await createExpiredPhone();
    await phone.signIn();

    expect(phone.api.listRows("tasks")).toHaveLength(1);
  });

  test("queued changes never reach another user", async () => {
    const phone = await createExpiredPhone();
    await phone.signUp("other@example.com");

    expect(phone.api.listRows("tasks")).toEqual([]);
    expect(phone.listRows("tasks")).toEqual([]);
  });

  test("a launch keeps the data of an account that still exists", async () => {
    const phone = await createExpiredPhone();
    phone.relaunchApp();
    await jest.advanceTimersByTimeAsync(0);

    expect(getAuthStatus(phone)).toBe("expired");
    expect(phone.listRows("tasks")).toHaveLength(1);
  });

  test("a launch clears the phone once another phone has deleted the account", async () => {
    const phone = await createExpiredPhone();
    const otherPhone = await createSignedInPhone({ api: phone.api });
    await otherPhone.dispatch(deleteAccount());
    phone.relaunchApp();
    await jest.advanceTimersByTimeAsync(0);

    expect(getAuthStatus(phone)).toBe("signedOut");
    expect(phone.listRows("tasks")).toEqual([]);
  });
});

describe("signing out", () => {
  test("clears the rows, the timer and the token, offline too", async () => {
    const phone = await createSignedInPhone();
    phone.services.connectivity.setOnline(false);
    storeTasks(phone, [buildTask()]);
    phone.dispatch(startSession());
    await phone.dispatch(signOut());

    expect(phone.listRows("tasks")).toEqual([]);
    expect(phone.getState().timer.current.phase).toBe("idle");
    expect(await phone.services.secureStorage.getToken()).toBeNull();
  });

  test("revokes the token on the server", async () => {
    const phone = await createSignedInPhone();
    const token = await phone.services.secureStorage.getToken();
    await phone.dispatch(signOut());
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.api.requests.at(-1)).toMatchObject({ route: "POST /v1/auth/sign-out", token });
  });

  test("works when the keychain is unreadable", async () => {
    const phone = await createSignedInPhone();
    jest.spyOn(phone.services.secureStorage, "getToken").mockRejectedValue(new Error("Locked"));

    await phone.dispatch(signOut());

    expect(getAuthStatus(phone)).toBe("signedOut");
  });

  test("completes when the disk is too full to compact the database", async () => {
    const phone = await createSignedInPhone();
    jest.spyOn(phone.services.database, "executeScript").mockImplementation(throwDiskFull);

    await phone.dispatch(signOut());

    expect(getAuthStatus(phone)).toBe("signedOut");
    expect(await phone.services.secureStorage.getToken()).toBeNull();
  });

  test("says so, and keeps the token valid, when the rows cannot be deleted", async () => {
    const phone = await createSignedInPhone();
    jest.spyOn(phone.services.database, "runTransaction").mockImplementationOnce(throwDiskFull);

    await phone.dispatch(signOut());
    await jest.advanceTimersByTimeAsync(0);
    await phone.runSync();

    expect(getAuthStatus(phone)).toBe("signedIn");
    expect(phone.getState().interface.message).toMatch("Couldn't sign out");
  });

  test("discards a sync reply that arrives afterwards", async () => {
    const phone = await createSignedInPhone();
    phone.api.interceptRequests(async (_request, forward) => {
      phone.api.interceptRequests(null);
      const reply = forward();
      await phone.dispatch(signOut());
      return reply;
    });
    storeTasks(phone, [buildTask()]);
    await phone.runSync();

    expect(phone.listRows("tasks")).toEqual([]);
  });
});

describe("deleting the account", () => {
  test("clears the phone even when the reply is lost", async () => {
    const phone = await createSignedInPhone();
    phone.api.interceptRequests(({ route }, forward) => {
      const reply = forward();
      return route === "DELETE /v1/me" ? null : reply;
    });
    await expect(phone.dispatch(deleteAccount())).rejects.toThrow("Network Error");
    await jest.advanceTimersByTimeAsync(0);

    expect(getAuthStatus(phone)).toBe("signedOut");
  });

  test("deletes nothing while offline", async () => {
    const phone = await createSignedInPhone();
    storeTasks(phone, [buildTask()]);
    phone.services.connectivity.setOnline(false);
    await expect(phone.dispatch(deleteAccount())).rejects.toThrow("Network Error");

    expect(phone.listRows("tasks")).toHaveLength(1);
  });

  test("clears another phone, whose queued changes never reach a new account", async () => {
    const phoneA = await createSignedInPhone();
    const phoneB = await createSignedInPhone({ api: phoneA.api });
    phoneB.services.connectivity.setOnline(false);
    storeTasks(phoneB, [buildTask(), buildTask(), buildTask()]);
    await phoneA.dispatch(deleteAccount());
    phoneB.services.connectivity.setOnline(true);
    await phoneB.runSync();
    expect(getAuthStatus(phoneB)).toBe("signedOut");

    await phoneB.signUp();

    expect(phoneB.listRows("tasks")).toEqual([]);
  });
});
