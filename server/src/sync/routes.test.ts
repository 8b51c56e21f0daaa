import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { buildRows, buildTask, buildTombstone, getInstant } from "../../test/rows.js";
import { startTestServer } from "../../test/testServer.js";

const server = await startTestServer();
after(() => server.stop());

const putTask = (client, task) => client.api.put(`/v1/tasks/${task.id}`).send(task);

test("a row stored by PUT is pulled by sync", async () => {
  const client = await server.signUp();
  const { syncCursor } = await client.sync();
  const { body } = await putTask(client, buildTask()).expect(200);
  assert.deepEqual((await client.sync({}, syncCursor)).changes, { tasks: [body] });
});

test("a stale PUT returns the stored row", async () => {
  const client = await server.signUp();
  const task = buildTask();
  const { body: storedTask } = await putTask(client, task).expect(200);
  await putTask(client, { ...task, title: "Earlier", updatedAt: getInstant(-1) }).expect(
    200,
    storedTask,
  );
});

test("PUT names the invalid field", async () => {
  const client = await server.signUp();
  const { body } = await putTask(client, buildTask({ dueDate: "2027-02-30" })).expect(400);
  assert.equal(body.errors[0].path, "dueDate");
});

test("PUT refuses a body whose id differs from the URL's", async () => {
  const client = await server.signUp();
  await client.api.put(`/v1/tasks/${randomUUID()}`).send(buildTask()).expect(400);
});

test("a pull-only collection has no PUT", async () => {
  const client = await server.signUp();
  await client.api.put(`/v1/insights/${randomUUID()}`).send({}).expect(404);
});

test("the pages of a list hold each row once", async () => {
  const client = await server.signUp();
  const tasks = buildRows(4, buildTask);
  await client.sync({ tasks });
  const { body: firstPage } = await client.api.get("/v1/tasks?limit=2").expect(200);
  const { body: lastPage } = await client.api
    .get(`/v1/tasks?limit=2&cursor=${firstPage.nextCursor}`)
    .expect(200);
  assert.deepEqual(
    [...firstPage.items, ...lastPage.items].map(({ id }) => id),
    tasks.map(({ id }) => id).sort(),
  );
  assert.equal(lastPage.nextCursor, null);
});

test("a list omits deleted rows", async () => {
  const client = await server.signUp();
  const task = buildTask();
  await putTask(client, task).expect(200);
  await putTask(client, buildTombstone(task)).expect(200);
  await client.api.get("/v1/tasks").expect(200, { items: [], nextCursor: null });
});
