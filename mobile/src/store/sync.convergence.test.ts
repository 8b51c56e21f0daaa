import fc from "fast-check";
import { v4 as generateUuid } from "uuid";

import { buildSession, buildTask, storeSessions, storeTasks } from "../../dev/testing/rows";
import { createSignedInPhone, disposeTestPhones } from "../../dev/testing/testPhone";
import { clockOffsetValue } from "../database/changes";
import { HOUR_MS } from "../domain/dates";
import { commitChanges } from "./commit";

const TASK_IDS = [generateUuid(), generateUuid(), generateUuid()];

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  taskId: fc.constantFrom(...TASK_IDS),
  skewMs: fc.integer({ min: -HOUR_MS, max: HOUR_MS }),
  action: fc.constantFrom(
    "addSession",
    "editTask",
    "deleteTask",
    "toggleNetwork",
    "synchronize",
    "loseReply",
    "terminateBeforeRequest",
    "terminateBeforeReply",
  ),
});

async function synchronizeWithFault(phone, interceptor) {
  phone.api.interceptRequests((request, forward) => {
    phone.api.interceptRequests(null);
    return interceptor(forward);
  });
  await phone.runSync();
  phone.api.interceptRequests(null);
}

/** The ids of the sessions that it adds go into `sessionIds`. */
async function runStep(phone, { action, taskId, skewMs }, sessionIds) {
  const { connectivity, database } = phone.services;
  // A wrong offset has the effect of a wrong clock, until the next reply corrects it.
  clockOffsetValue.write(database, skewMs);

  switch (action) {
    case "addSession": {
      const session = buildSession("2027-01-11T07:00Z");
      sessionIds.push(session.id);
      return storeSessions(phone, [session]);
    }
    case "editTask":
      return storeTasks(phone, [buildTask({ id: taskId, title: `Edit ${skewMs}` })]);
    case "deleteTask":
      return phone.dispatch(commitChanges([{ collection: "tasks", deletedId: taskId }]));
    case "toggleNetwork":
      return connectivity.setOnline(!connectivity.isOnline);
    case "synchronize":
      return phone.runSync();
    case "loseReply":
      return synchronizeWithFault(phone, forward => (forward(), null));
    case "terminateBeforeRequest":
      return synchronizeWithFault(phone, () => (phone.relaunchApp(), null));
    case "terminateBeforeReply":
      return synchronizeWithFault(phone, forward => {
        const reply = forward();
        phone.relaunchApp();
        return reply;
      });
  }
}

const sortById = rows => rows.toSorted((a, b) => a.id.localeCompare(b.id));

test("three phones converge with nothing lost or doubled, whatever fails in between", async () => {
  jest.useFakeTimers({ now: new Date("2027-01-11T08:00Z") });

  const steps = fc.array(stepArbitrary, { minLength: 20, maxLength: 40 });
  const property = fc.asyncProperty(steps, async stepList => {
    const firstPhone = await createSignedInPhone();
    const { api } = firstPhone;
    const phones = [
      firstPhone,
      await createSignedInPhone({ api }),
      await createSignedInPhone({ api }),
    ];
    const sessionIds = [];

    for (const step of stepList) await runStep(phones[step.phoneIndex], step, sessionIds);
    for (const phone of phones) phone.services.connectivity.setOnline(true);
    for (const phone of [...phones, ...phones]) await phone.runSync();

    const serverTasks = api.listRows("tasks").filter(task => !task.deletedAt);
    for (const phone of phones) {
      const storedSessionIds = phone.listRows("focusSessions").map(session => session.id);
      expect(storedSessionIds.toSorted()).toEqual(sessionIds.toSorted());
      expect(sortById(phone.listRows("tasks"))).toEqual(sortById(serverTasks));
      expect(phone.getState().outbox.entries).toEqual([]);
    }
  });

  await fc.assert(property.afterEach(disposeTestPhones), { seed: 4, numRuns: 30 });
});
