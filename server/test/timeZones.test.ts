import assert from "node:assert/strict";
import { after, test } from "node:test";
import { buildTask } from "./rows.js";
import { createMigratedStorage } from "./storage.js";
import { startTestServer } from "./testServer.js";

/** 25 hours apart, so that they never share a date. */
const [EAST, WEST] = ["Pacific/Kiritimati", "Pacific/Pago_Pago"];

const storage = await createMigratedStorage();
after(() => storage.remove());

for (const [serverZone, databaseZone] of [
  [EAST, WEST],
  [WEST, EAST],
]) {
  test(`a date and an instant survive a server in ${serverZone} and a database in ${databaseZone}`, async context => {
    process.env.TZ = serverZone;
    const databaseUrl = new URL(storage.databaseUrl);
    databaseUrl.searchParams.set("options", `-c timezone=${databaseZone}`);
    const server = await startTestServer({
      storage: { ...storage, databaseUrl: databaseUrl.href },
    });
    context.after(() => server.stop());
    const client = await server.signUp({ timezone: "Asia/Seoul" });
    const task = buildTask({ dueDate: "2027-01-01", doneAt: "2026-12-31T23:30:00.000Z" });

    const [pulledTask] = (await client.sync({ tasks: [task] })).changes.tasks;

    assert.deepEqual([pulledTask.dueDate, pulledTask.doneAt], [task.dueDate, task.doneAt]);
  });
}
