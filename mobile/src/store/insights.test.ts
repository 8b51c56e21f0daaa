import { createSignedInPhone } from "../../dev/testing/testPhone";
import { createOfflinePair, reconnectPhones } from "../../dev/testing/twoPhones";
import { readLifetimeTotals } from "../database/totals";
import { addSuggestedTask } from "./insights";
import { deleteTask, setTaskDone } from "./tasks";

const SUGGESTION = { start: "10:00", minutes: 40 };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-11T09:00+01:00") });
});

function addAndComplete(phone) {
  phone.dispatch(addSuggestedTask(SUGGESTION));
  phone.dispatch(setTaskDone(phone.listRows("tasks")[0], true));
}

test("adding a suggestion on a second offline phone keeps its completion on the first", async () => {
  const phones = await createOfflinePair(await createSignedInPhone());
  addAndComplete(phones[0]);
  jest.setSystemTime(new Date("2027-01-11T09:30+01:00"));
  phones[1].dispatch(addSuggestedTask(SUGGESTION));
  await reconnectPhones(phones);

  expect(phones[1].listRows("tasks")).toMatchObject([{ done: true }]);
});

test("a suggestion for another hour is another task", async () => {
  const phone = await createSignedInPhone();
  phone.dispatch(addSuggestedTask(SUGGESTION));
  phone.dispatch(addSuggestedTask({ ...SUGGESTION, start: "11:00" }));

  expect(phone.listRows("tasks")).toHaveLength(2);
});

test("adding a suggestion again after its done task was deleted keeps the completion count", async () => {
  const phone = await createSignedInPhone();
  addAndComplete(phone);
  phone.dispatch(deleteTask(phone.listRows("tasks")[0].id));
  phone.dispatch(addSuggestedTask(SUGGESTION));
  await phone.runSync();

  expect(phone.listRows("tasks")).toMatchObject([{ done: false }]);
  expect(readLifetimeTotals(phone.services.database).completionCount).toBe(1);
});
