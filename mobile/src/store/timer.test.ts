import { createSignedInPhone } from "../../dev/testing/testPhone";
import { readLifetimeTotals } from "../database/totals";
import { getRemainingMs } from "../domain/countdown";
import { MINUTE_MS } from "../domain/dates";
import { updateProfile } from "./settings";
import { setSessionPaused, startSession, stopSession } from "./timer";

const setTime = time => jest.setSystemTime(new Date(`2027-01-11T${time}+01:00`));
const getTimer = phone => phone.getState().timer.current;

beforeEach(() => {
  jest.useFakeTimers();
  setTime("09:00");
});

async function createFocusingPhone() {
  const phone = await createSignedInPhone();
  phone.dispatch(startSession());
  return phone;
}

test("returning to the foreground after the focus phase shows the rest of the break", async () => {
  const phone = await createFocusingPhone();
  phone.services.device.setForeground(false);
  setTime("09:27");
  phone.services.device.setForeground(true);

  expect(getTimer(phone).phase).toBe("break");
  expect(getRemainingMs(getTimer(phone).countdown, Date.now())).toBe(3 * MINUTE_MS);
  expect(phone.listRows("focusSessions")).toMatchObject([{ status: "completed" }]);
});

test("a session that ended while the app was terminated is stored once", async () => {
  const phone = await createFocusingPhone();
  phone.terminateApp();
  setTime("11:00");
  phone.relaunchApp();
  phone.relaunchApp();

  expect(getTimer(phone).phase).toBe("idle");
  expect(phone.listRows("focusSessions")).toMatchObject([
    { endedAt: "2027-01-11T08:25:00.000Z", actualMinutes: 25 },
  ]);
  expect(readLifetimeTotals(phone.services.database).completionCount).toBe(1);
});

test("a session stopped with under a minute of focus is discarded", async () => {
  const phone = await createFocusingPhone();
  setTime("09:00:40");
  phone.dispatch(setSessionPaused(true));
  setTime("09:30");
  phone.dispatch(stopSession());

  expect(phone.listRows("focusSessions")).toEqual([]);
});

test("a running phase keeps its length when the default changes", async () => {
  const phone = await createFocusingPhone();
  phone.dispatch(updateProfile({ focusMinutes: 50 }));

  expect(getTimer(phone).countdown.durationMs).toBe(25 * MINUTE_MS);
});

test("a length picked for one session leaves the default alone", async () => {
  const phone = await createSignedInPhone();
  phone.dispatch(startSession({ focusMinutes: 5 }));

  expect(getTimer(phone).countdown.durationMs).toBe(5 * MINUTE_MS);
  expect(phone.listRows("users")).toMatchObject([{ focusMinutes: 25 }]);
});

test("a chime and a haptic mark the end of each phase", async () => {
  const phone = await createFocusingPhone();
  await jest.advanceTimersByTimeAsync(31 * MINUTE_MS);

  expect(phone.services.sounds.playedSounds).toEqual(["chime", "chime"]);
  expect(phone.services.haptics.playedHaptics).toEqual(["success", "success"]);
});

test("a phase that ended long ago makes no sound at launch", async () => {
  const phone = await createFocusingPhone();
  setTime("09:27");
  phone.relaunchApp();

  expect(phone.services.sounds.playedSounds).toEqual([]);
});

test("a running timer sends no request", async () => {
  const phone = await createFocusingPhone();
  const requestCount = phone.api.requests.length;
  await jest.advanceTimersByTimeAsync(24 * MINUTE_MS);

  expect(phone.api.requests).toHaveLength(requestCount);
});

test("a session that could not be stored is stored once storage works again", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  const phone = await createFocusingPhone();
  phone.services.database.executeScript("PRAGMA query_only = ON");
  setTime("09:26");
  await jest.advanceTimersByTimeAsync(1000);
  expect(phone.getState().interface.message).toMatch("Couldn't save");

  phone.services.database.executeScript("PRAGMA query_only = OFF");
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.listRows("focusSessions")).toMatchObject([{ status: "completed" }]);
});

test("today's date changes at midnight", async () => {
  const phone = await createSignedInPhone();
  setTime("23:59:59");
  await jest.advanceTimersByTimeAsync(2000);

  expect(phone.getState().device.calendar.today).toBe("2027-01-12");
});
