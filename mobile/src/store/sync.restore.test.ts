import fc from "fast-check";

import { addSampleMedia, listAlbumEntries } from "../../dev/testing/album";
import { addReminder, flushWork, PLACE_FIELDS } from "../../dev/testing/reminders";
import { buildTask, storeTasks } from "../../dev/testing/rows";
import { createSignedInPhone, disposeTestPhones } from "../../dev/testing/testPhone";
import { createOfflinePair, reconnectPhones } from "../../dev/testing/twoPhones";
import { SECOND_MS } from "../domain/dates";
import { MAX_PLACE_REMINDER_COUNT } from "../domain/reminders/regions";
import { deleteAlbumEntry } from "./album";
import { deleteReminder } from "./reminders";
import { updateProfile } from "./settings";
import { deleteTask } from "./tasks";

const listLiveTitles = rows => rows.flatMap(row => (row.deletedAt ? [] : row.title)).sort();

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-11T08:00Z") }));

/** A phone whose synced `change` the server has lost. */
async function createPhoneAfterRestore(change) {
  const phone = await createSignedInPhone();
  const restoreBackup = phone.api.createBackup();
  change(phone);
  await phone.runSync();
  restoreBackup();
  return phone;
}

test("a row that was synced after the backup is sent again", async () => {
  const phone = await createPhoneAfterRestore(phone => storeTasks(phone, [buildTask()]));

  await phone.runSync();

  expect(phone.api.listRows("tasks")).toHaveLength(1);
  expect(phone.getState().interface.message).toBeNull();
});

test("a profile edit that was synced after the backup is sent again", async () => {
  const phone = await createPhoneAfterRestore(phone =>
    phone.dispatch(updateProfile({ focusMinutes: 50 })),
  );

  await phone.runSync();

  expect(phone.api.listRows("users")).toMatchObject([{ focusMinutes: 50 }]);
});

test("the rows are sent again once, not at every sync", async () => {
  const phone = await createPhoneAfterRestore(phone => storeTasks(phone, [buildTask()]));
  await phone.runSync();
  await phone.runSync();
  phone.api.requests.length = 0;

  await phone.runSync();

  expect(phone.api.requests.map(({ body }) => body.changes)).toEqual([{}]);
});

test("a kill in the middle of resending loses nothing", async () => {
  const tasks = Array.from({ length: 600 }, () => buildTask());
  const phone = await createPhoneAfterRestore(phone => storeTasks(phone, tasks));
  phone.api.interceptRequests((_request, forward) =>
    phone.api.listRows("tasks").length > 0 ? null : forward(),
  );
  await phone.runSync();
  expect(phone.api.listRows("tasks").length).toBeLessThan(600);

  phone.api.interceptRequests(null);
  phone.relaunchApp();
  await phone.runSync();

  expect(phone.api.listRows("tasks")).toHaveLength(600);
});

test("a place reminder is not refused for the deleted ones that the backup holds", async () => {
  const phone = await createSignedInPhone();
  for (let index = 0; index < MAX_PLACE_REMINDER_COUNT; index++) {
    await addReminder(phone, PLACE_FIELDS);
  }
  await phone.runSync();
  const restoreBackup = phone.api.createBackup();
  phone.dispatch(deleteReminder(phone.listRows("reminders")[0].id));
  await phone.runSync();
  restoreBackup();

  await addReminder(phone, { ...PLACE_FIELDS, title: "Keys" });
  await phone.runSync();

  expect(listLiveTitles(phone.api.listRows("reminders"))).toContain("Keys");
});

test("a photo that was deleted after the backup stays deleted", async () => {
  const phone = await createSignedInPhone();
  const id = await addSampleMedia(phone);
  await flushWork();
  const restoreBackup = phone.api.createBackup();
  phone.dispatch(deleteAlbumEntry(id));
  await flushWork();
  restoreBackup();

  await phone.runSync();
  expect(listAlbumEntries(phone)).toEqual([]);
  await flushWork();

  expect(phone.api.listRows("albumItems")).toMatchObject([{ deletedAt: expect.any(String) }]);
});

test("a time zone that changed after the backup is reported again", async () => {
  const phone = await createSignedInPhone();
  const restoreBackup = phone.api.createBackup();
  phone.services.device.setTimeZone("America/New_York");
  phone.relaunchApp();
  await phone.runSync();
  restoreBackup();

  await phone.runSync();
  await phone.runSync();

  expect(phone.api.listRows("users")).toMatchObject([{ timezone: "America/New_York" }]);
});

test("any order of edits, syncs, backups and restores ends with each task's latest edit", async () => {
  const steps = fc.array(
    fc.record({
      action: fc.constantFrom("edit", "edit", "delete", "sync", "sync", "backup", "restore"),
      phoneIndex: fc.nat(1),
      taskIndex: fc.nat(2),
    }),
    { minLength: 20, maxLength: 30 },
  );

  const property = fc.asyncProperty(steps, async scenario => {
    const phones = await createOfflinePair(await createSignedInPhone());
    const { api } = phones[0];
    const tasks = [buildTask(), buildTask(), buildTask()];
    const expectedTitles = new Map();
    const backups = [api.createBackup()];

    for (const [stepIndex, { action, phoneIndex, taskIndex }] of scenario.entries()) {
      jest.setSystemTime(Date.now() + SECOND_MS);
      const phone = phones[phoneIndex];
      const task = { ...tasks[taskIndex], title: `Step ${stepIndex}` };
      if (action === "edit") {
        storeTasks(phone, [task]);
        expectedTitles.set(task.id, task.title);
      }
      if (action === "delete" && phone.dispatch(deleteTask(task.id)))
        expectedTitles.delete(task.id);
      if (action === "sync") {
        await reconnectPhones([phone]);
        phone.services.connectivity.setOnline(false);
      }
      if (action === "backup") backups.push(api.createBackup());
      if (action === "restore") backups[stepIndex % backups.length]();
    }
    await reconnectPhones(phones);

    for (const rows of [api.listRows("tasks"), ...phones.map(phone => phone.listRows("tasks"))]) {
      expect(listLiveTitles(rows)).toEqual([...expectedTitles.values()].sort());
    }
  });

  await fc.assert(property.afterEach(disposeTestPhones), {
    seed: 20270111,
    numRuns: 25,
    endOnFailure: true,
  });
});
