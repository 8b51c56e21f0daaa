import { buildTask, storeTasks } from "../../dev/testing/rows";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { signOut } from "../store/auth";
import { commitChanges } from "../store/commit";
import { readLifetimeTotals } from "./totals";

const getCompletionCount = phone => readLifetimeTotals(phone.services.database).completionCount;

async function createPhoneWithDoneTask() {
  const phone = await createSignedInPhone();
  const task = buildTask({ done: true });
  storeTasks(phone, [task]);
  return { phone, task };
}

test("un-doing a task lowers the completion count", async () => {
  const { phone, task } = await createPhoneWithDoneTask();
  storeTasks(phone, [{ ...task, done: false }]);

  expect(getCompletionCount(phone)).toBe(0);
});

test("deleting a done task keeps the completion count", async () => {
  const { phone, task } = await createPhoneWithDoneTask();
  phone.dispatch(commitChanges([{ collection: "tasks", deletedId: task.id }]));
  await phone.runSync();

  expect(getCompletionCount(phone)).toBe(1);
});

test("signing out resets the completion count", async () => {
  const { phone } = await createPhoneWithDoneTask();
  await phone.dispatch(signOut());

  expect(getCompletionCount(phone)).toBe(0);
});
