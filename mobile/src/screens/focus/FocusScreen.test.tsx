import { act, screen } from "@testing-library/react-native";

import { advanceClock, pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { buildSession, storeSessions } from "../../../dev/testing/rows";
import { createSignedInPhone } from "../../../dev/testing/testPhone";
import { MINUTE_MS } from "../../domain/dates";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T09:00+01:00") });
});

async function openFocus(preparePhone?) {
  const phone = await createSignedInPhone();
  preparePhone?.(phone);
  await renderApp(phone);
  return phone;
}

async function startFocus(preparePhone?) {
  const phone = await openFocus(preparePhone);
  await pressByRole("button", "Start");
  return phone;
}

describe("the timer", () => {
  test("is idle at the user's session length", async () => {
    await openFocus();

    expect(screen.getByRole("timer")).toHaveTextContent("25:00");
    expect(screen.getByText("Ready to focus")).toBeOnTheScreen();
  });

  test("counts down and names its end time", async () => {
    await startFocus();
    await advanceClock(8 * MINUTE_MS);

    expect(screen.getByRole("timer")).toHaveTextContent("17:00");
    expect(screen.getByText("Ends at 9:25")).toBeOnTheScreen();
  });

  test("holds its time while paused, and continues on Resume", async () => {
    await startFocus();
    await pressByRole("button", "Pause");
    await advanceClock(30 * MINUTE_MS);
    await pressByRole("button", "Resume");
    await advanceClock(MINUTE_MS);

    expect(screen.getByRole("timer")).toHaveTextContent("24:00");
  });

  test("turns into a break at the end of the focus phase", async () => {
    await startFocus();
    await advanceClock(25 * MINUTE_MS + 1000);

    expect(screen.getByText("Break")).toBeOnTheScreen();
    expect(screen.getByText("You focused for 25 minutes")).toBeOnTheScreen();
  });

  test("announces the doubled break after the fourth session", async () => {
    await startFocus();
    for (let count = 1; count < 4; count += 1) {
      await advanceClock(31 * MINUTE_MS);
      await pressByRole("button", "Start");
    }
    await advanceClock(26 * MINUTE_MS);

    expect(screen.getByText("You earned a double break")).toBeOnTheScreen();
    expect(screen.getByRole("timer")).toHaveTextContent("09:00");
  });

  test("credits the minutes of a stopped session", async () => {
    await startFocus();
    await advanceClock(12 * MINUTE_MS);
    await pressByRole("button", "Stop");

    expect(screen.getByText("You focused for 12 minutes")).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "Today: 12 min" })).toBeOnTheScreen();
  });

  test("keeps the screen awake only while it runs", async () => {
    const { device } = (await startFocus()).services;
    expect(device.isScreenKeptAwake).toBe(true);

    await pressByRole("button", "Pause");
    expect(device.isScreenKeptAwake).toBe(false);
  });
});

describe("this session's length", () => {
  test("'Just 5 minutes' starts at once", async () => {
    await openFocus();
    await pressByRole("button", /Change length/);
    await pressByRole("button", /Just 5 minutes/);

    expect(screen.getByText("Ends at 9:05")).toBeOnTheScreen();
  });

  test("applies to one session and leaves the default", async () => {
    await openFocus();
    await pressByRole("button", /Change length/);
    await pressByRole("radio", "45 min");
    await pressByRole("button", "Done");
    await advanceClock(1000);
    await pressByRole("button", "Start");
    expect(screen.getByRole("timer")).toHaveTextContent("45:00");

    await pressByRole("button", "Stop");
    expect(screen.getByRole("timer")).toHaveTextContent("25:00");
  });
});

describe("the notification permission", () => {
  const revokePermission = phone =>
    phone.services.permissions.setStatus("notifications", "requestable");

  test("is explained after Start, with the timer running and no system prompt", async () => {
    const phone = await startFocus(revokePermission);

    expect(await screen.findByText(/when time is up/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
    expect(phone.services.permissions.promptedNames).toEqual([]);
  });

  test("needs no notice once granted", async () => {
    await startFocus(revokePermission);
    await pressByRole("button", "Turn on notifications");
    await advanceClock(1000);

    expect(screen.queryByText(/notifications/i)).not.toBeOnTheScreen();
  });

  test.each(["blocked", "requestable"])("links to settings after a %s refusal", async status => {
    const { permissions } = (await startFocus(revokePermission)).services;
    permissions.setNextAnswer("notifications", status);
    await pressByRole("button", "Turn on notifications");
    await pressByRole("button", "Open settings");

    expect(permissions.openedSettings).toEqual(["notifications"]);
  });

  test("links to the exact alarm setting when only that is missing", async () => {
    const phone = await startFocus(({ services }) =>
      services.permissions.setStatus("exactAlarms", "blocked"),
    );
    await pressByRole("button", "Open settings");

    expect(phone.services.permissions.openedSettings).toEqual(["exactAlarms"]);
  });
});

test("Pip suggests stopping when today is far above the usual day", async () => {
  await openFocus(phone =>
    storeSessions(phone, [
      ...["05", "06", "07"].map(day => buildSession(`2027-01-${day}T10:00Z`)),
      buildSession("2027-01-11T05:00Z", { plannedMinutes: 120 }),
    ]),
  );

  expect(screen.getByText("Pip thinks that's plenty for today")).toBeOnTheScreen();
});

test("the offline indicator says that changes are safe", async () => {
  const phone = await openFocus();
  act(() => phone.services.connectivity.setOnline(false));
  await pressByRole("button", "You're offline");

  expect(screen.getByText(/safe on this phone/)).toBeOnTheScreen();
});
