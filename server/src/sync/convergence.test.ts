import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import fc from "fast-check";
import { buildTask, buildTombstone, getInstant } from "../../test/rows.js";
import { startTestServer } from "../../test/testServer.js";

const CLOCK_SKEWS_MINUTES = [0, -60, 45];
const server = await startTestServer();
after(() => server.stop());

/** The client's half of the protocol. A phone is offline between its syncs. */
function createPhone(client) {
  const rows = new Map();
  const outbox = new Map();
  let syncCursor = 0;
  return {
    rows,
    write(id, nowMinutes, buildRow) {
      const previousMs = Date.parse(rows.get(id)?.updatedAt ?? getInstant(-1000));
      const updatedAt = new Date(Math.max(Date.parse(getInstant(nowMinutes)), previousMs + 1));
      const row = buildRow(updatedAt.toISOString());
      rows.set(id, row);
      outbox.set(id, row);
      return row;
    },
    async sync({ isReplyLost = false } = {}) {
      const response = await client.sync({ tasks: [...outbox.values()] }, syncCursor);
      if (isReplyLost) return;
      outbox.clear();
      syncCursor = response.syncCursor;
      const storedRows = response.rejectedChanges.map(({ storedRow }) => storedRow);
      for (const row of [...storedRows, ...(response.changes.tasks ?? [])]) rows.set(row.id, row);
    },
  };
}

const summarizeRows = rows =>
  [...rows].map(({ id, updatedAt, title, done }) => [id, updatedAt, title, done].join(" ")).sort();

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  rowIndex: fc.nat(3),
  done: fc.boolean(),
  action: fc.constantFrom("edit", "edit", "delete", "sync", "loseReply"),
});

async function runSteps(phones, steps) {
  const ids = Array.from({ length: 4 }, () => randomUUID());
  const edits = [];
  for (const [stepIndex, { phoneIndex, rowIndex, done, action }] of steps.entries()) {
    const [phone, id] = [phones[phoneIndex], ids[rowIndex]];
    if (action === "sync" || action === "loseReply") {
      await phone.sync({ isReplyLost: action === "loseReply" });
      continue;
    }
    const buildRow = updatedAt =>
      action === "edit"
        ? buildTask({ id, updatedAt, done, title: `Step ${stepIndex}` })
        : { ...buildTombstone({ id }, updatedAt), done };
    edits.push(phone.write(id, stepIndex + CLOCK_SKEWS_MINUTES[phoneIndex], buildRow));
  }
  return edits;
}

test("three phones with skewed clocks and lost replies converge on the latest edits", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 40 });
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const client = await server.signUp();
    const phones = CLOCK_SKEWS_MINUTES.map(() => createPhone(client));
    const edits = await runSteps(phones, steps);
    for (const phone of [...phones, ...phones]) await phone.sync();

    const { tasks = [], users } = (await client.sync()).changes;
    for (const phone of phones) {
      assert.deepEqual(summarizeRows(phone.rows.values()), summarizeRows(tasks));
    }
    for (const edit of edits) {
      assert.ok(tasks.find(({ id }) => id === edit.id).updatedAt >= edit.updatedAt);
    }
    assert.equal(users[0].completionCount, tasks.filter(({ done }) => done).length);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
