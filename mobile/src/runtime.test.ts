import { readFileSync } from "node:fs";
import path from "node:path";

import expected from "../dev/fixtures/schema-003.json";
import { flushWork } from "../dev/testing/reminders";
import { createSignedInPhone, createTestPhone } from "../dev/testing/testPhone";
import { readMediaQueue } from "./database/mediaQueue";
import { readLifetimeTotals } from "./database/totals";
import { toInstant } from "./domain/dates";

const databaseDump = readFileSync(path.join(__dirname, "../dev/fixtures/schema-003.sql"), "utf8");

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-11T08:00Z") }));

async function launchOnFixture(options = {}) {
  const phone = await createTestPhone({ databaseDump, isOnline: false, ...options });
  await flushWork();
  return phone;
}

describe("a database of schema 3", () => {
  test("has rows in every table of the fixture", () => {
    const listTableNames = pattern =>
      new Set([...databaseDump.matchAll(pattern)].map(([, name]) => name));

    expect(listTableNames(/^INSERT INTO (\w+)/gm)).toEqual(listTableNames(/^CREATE TABLE (\w+)/gm));
  });

  test("keeps every row whole", async () => {
    const phone = await launchOnFixture();

    const rows = Object.keys(expected.rows).map(name => [name, phone.listRows(name)]);

    expect(Object.fromEntries(rows)).toMatchObject(expected.rows);
  });

  test("restores the sign-in, the appearance, the outbox, the run and the timer", async () => {
    const phone = await launchOnFixture();

    expect(phone.getState()).toMatchObject(expected.state);
  });

  test("keeps the media queue", async () => {
    const phone = await launchOnFixture();

    expect(readMediaQueue(phone.services.database)).toMatchObject(expected.mediaQueue);
  });

  test("keeps the lifetime totals", async () => {
    const phone = await launchOnFixture();

    expect(readLifetimeTotals(phone.services.database)).toEqual(expected.lifetimeTotals);
  });

  test("schedules the end of the snooze, of the block and of the focus phase", async () => {
    const phone = await launchOnFixture();

    const { scheduled } = phone.services.notifications;

    expect(scheduled.map(({ kind, fireAt }) => `${kind} ${toInstant(fireAt)}`)).toEqual(
      expect.arrayContaining([
        "reminder 2027-01-11T08:10:00.000Z",
        "alarm 2027-01-11T08:20:00.000Z",
        "timer 2027-01-11T08:25:00.000Z",
      ]),
    );
  });

  test("stores the running session when it ends", async () => {
    jest.setSystemTime(new Date("2027-01-11T09:00Z"));

    const phone = await launchOnFixture();

    expect(phone.listRows("focusSessions").at(-1)).toMatchObject({
      id: expected.state.timer.current.sessionId,
      endedAt: "2027-01-11T08:25:00.000Z",
      status: "completed",
    });
  });

  test("sends its outbox, and the API accepts every change", async () => {
    const { api, services } = await createSignedInPhone();
    const token = await services.secureStorage.getToken();

    const phone = await launchOnFixture({ api, token, isOnline: true });
    await phone.runSync();

    for (const { collection, id } of expected.state.outbox.entries) {
      expect(api.listRows(collection)).toContainEqual(expect.objectContaining({ id }));
    }
  });
});
