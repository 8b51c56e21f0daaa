import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  buildFocusSession,
  buildRows,
  buildTask,
  buildTombstone,
  getInstant,
} from "../../test/rows.js";
import { startTestServer } from "../../test/testServer.js";

const server = await startTestServer();
after(() => server.stop());

const buildDoneTask = () => buildTask({ done: true });
const readUser = async client => (await client.api.get("/v1/me").expect(200)).body;

async function countAfter(...requests) {
  const client = await server.signUp();
  for (const changes of requests) await client.sync(changes);
  return (await readUser(client)).completionCount;
}

test("done tasks and completed sessions count", async () => {
  assert.equal(
    await countAfter({ tasks: [buildDoneTask()], focusSessions: [buildFocusSession()] }),
    2,
  );
});

test("open tasks and abandoned sessions do not count", async () => {
  const session = buildFocusSession({ status: "abandoned", actualMinutes: 3 });
  assert.equal(await countAfter({ tasks: [buildTask()], focusSessions: [session] }), 0);
});

test("a resent completion counts once", async () => {
  const changes = { focusSessions: [buildFocusSession()] };
  assert.equal(await countAfter(changes, changes), 1);
});

test("un-doing a task lowers the count", async () => {
  const task = buildDoneTask();
  assert.equal(
    await countAfter(
      { tasks: [task] },
      { tasks: [{ ...task, done: false, updatedAt: getInstant(1) }] },
    ),
    0,
  );
});

test("editing a done task keeps the count", async () => {
  const task = buildDoneTask();
  const edit = { ...task, title: "Renamed", updatedAt: getInstant(1) };
  assert.equal(await countAfter({ tasks: [task] }, { tasks: [edit] }), 1);
});

test("concurrent pushes of the same completions count each once", async () => {
  const client = await server.signUp();
  const tasks = buildRows(10, buildDoneTask);
  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      client.sync({ tasks: tasks.map(task => ({ ...task, updatedAt: getInstant(index) })) }),
    ),
  );
  assert.equal((await readUser(client)).completionCount, 10);
});

test("deleting a done task keeps the count", async () => {
  const task = buildDoneTask();
  assert.equal(await countAfter({ tasks: [task] }, { tasks: [buildTombstone(task)] }), 1);
});

test("a task that was done and deleted offline counts", async () => {
  assert.equal(await countAfter({ tasks: [{ ...buildTombstone(buildTask()), done: true }] }), 1);
});

test("from 8, two phones that each complete a task both pull 10 and level 2", async () => {
  const phoneA = await server.signUp();
  const phoneB = await server.signIn(phoneA);
  const { syncCursor } = await phoneA.sync({ tasks: buildRows(8, buildDoneTask) });
  const pushOfA = await phoneA.sync({ tasks: [buildDoneTask()] }, syncCursor);
  const responses = [
    await phoneB.sync({ tasks: [buildDoneTask()] }, syncCursor),
    await phoneA.sync({}, pushOfA.syncCursor),
  ];
  for (const { changes } of responses) {
    assert.deepEqual([changes.users[0].completionCount, changes.users[0].level], [10, 2]);
  }
});

test("concurrent toggles of one task leave the count equal to its last state", async () => {
  const client = await server.signUp();
  const task = buildTask();
  const toggles = Array.from({ length: 31 }, (_, index) => ({
    ...task,
    done: index % 2 === 0,
    updatedAt: getInstant(index),
  }));
  await Promise.all(toggles.map(toggle => client.sync({ tasks: [toggle] })));
  assert.equal((await readUser(client)).completionCount, 1);
});

test("the level rises at 10, 30, 60 and 100 completions, and stops at 5", async () => {
  const client = await server.signUp();
  const expectedLevels = [
    [9, 1],
    [10, 2],
    [29, 2],
    [30, 3],
    [59, 3],
    [60, 4],
    [99, 4],
    [100, 5],
    [500, 5],
  ];
  let storedCount = 0;
  for (const [count, expectedLevel] of expectedLevels) {
    await client.sync({ tasks: buildRows(count - storedCount, buildDoneTask) });
    storedCount = count;
    assert.equal((await readUser(client)).level, expectedLevel, `at ${count}`);
  }
});
