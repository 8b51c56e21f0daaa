import { buildTask } from "../../dev/testing/rows";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { addDays, listDates } from "../domain/dates";
import { setTaskDone } from "../store/tasks";
import { putRows } from "./rows";
import { readChecklist, readDayCounts } from "./tasks";

const GOAL_ID = "5b0f1c1e-6d0a-4b0e-9a55-0c7d1f2a3b4c";
const MONDAY = "2027-01-11";
const TODAY = "2027-01-13";
const LIMITS = { earlierLimit: 30, upcomingLimit: 30 };

const listTitles = items => items.map(item => item.task.title);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-13T09:00+01:00") });
});

async function createPhoneWithTasks(fieldsList) {
  const phone = await createSignedInPhone();
  const updatedAt = "2027-01-01T00:00:00.000Z";
  putRows(
    phone.services.database,
    "tasks",
    fieldsList.map(fields => buildTask({ updatedAt, ...fields })),
  );
  return { phone, database: phone.services.database };
}

describe("the checklist", () => {
  test("lists a goal's task under this week until the week ends", async () => {
    const { database } = await createPhoneWithTasks([{ dueDate: MONDAY, goalId: GOAL_ID }]);

    expect(readChecklist(database, "2027-01-17", LIMITS)).toMatchObject({
      weekItems: [{}],
      earlierItems: [],
    });
    expect(readChecklist(database, "2027-01-18", LIMITS)).toMatchObject({
      weekItems: [],
      earlierItems: [{}],
    });
  });

  test("folds the unfinished earlier tasks, newest first", async () => {
    const { database } = await createPhoneWithTasks([
      { title: "Older", dueDate: "2026-12-01" },
      { title: "Newer", dueDate: "2027-01-12" },
      { title: "Finished", dueDate: "2027-01-12", done: true },
    ]);

    expect(listTitles(readChecklist(database, TODAY, LIMITS).earlierItems)).toEqual([
      "Newer",
      "Older",
    ]);
  });

  test("pages the upcoming tasks in display order", async () => {
    const { database } = await createPhoneWithTasks([
      { title: "Third", dueDate: "2027-01-15" },
      { title: "Second", dueDate: "2027-01-14", scheduledTime: "09:00" },
      { title: "First", dueDate: "2027-01-14" },
    ]);
    const checklist = readChecklist(database, TODAY, { ...LIMITS, upcomingLimit: 2 });

    expect(listTitles(checklist.upcomingItems)).toEqual(["First", "Second"]);
    expect(checklist.hasMoreUpcoming).toBe(true);
  });

  test("is past its first use once any task was planned", async () => {
    const { database } = await createPhoneWithTasks([{ dueDate: "2026-12-01", done: true }]);

    expect(readChecklist(database, TODAY, LIMITS).isFirstUse).toBe(false);
  });
});

test("a day's counts separate goal, open and closed tasks", async () => {
  const { database } = await createPhoneWithTasks([{ goalId: GOAL_ID }, {}, {}, { done: true }]);

  expect(readDayCounts(database, "2027-01-01", "2027-02-01", TODAY)).toEqual({
    [MONDAY]: { goalCount: 1, openCount: 2, closedCount: 1 },
  });
});

describe("with 15,000 tasks, most of them unfinished", () => {
  const TASKS_PER_DAY = 10;
  const fieldsList = listDates(addDays(TODAY, -750), addDays(TODAY, 750)).flatMap(dueDate =>
    Array.from({ length: TASKS_PER_DAY }, (_, index) => ({
      dueDate,
      done: index === 0,
      goalId: index === 1 ? GOAL_ID : null,
    })),
  );

  /** Runs `action`, and returns each of its reads of the tasks table. */
  function recordTaskReads(database, action) {
    const selectAll = jest.spyOn(database, "selectAll");
    action();
    const reads = selectAll.mock.calls
      .map(([sql, parameters], index) => ({
        sql,
        parameters,
        rows: selectAll.mock.results[index].value,
      }))
      .filter(read => read.sql.includes("FROM tasks"));
    selectAll.mockRestore();
    return reads;
  }

  const countRows = reads => reads.flatMap(read => read.rows).length;

  test("the checklist reads only the rows that it shows", async () => {
    const { database } = await createPhoneWithTasks(fieldsList);
    const reads = recordTaskReads(database, () => readChecklist(database, TODAY, LIMITS));

    const weekTaskCount = 2;
    const shownCount = TASKS_PER_DAY + weekTaskCount + LIMITS.earlierLimit + LIMITS.upcomingLimit;
    // One row each for the next page, the earlier count and the first-use check.
    expect(countRows(reads)).toBe(shownCount + 3);
  });

  test("a toggle reads only its own row", async () => {
    const { phone, database } = await createPhoneWithTasks(fieldsList);
    const { task } = readChecklist(database, TODAY, LIMITS).todayItems.find(
      item => !item.task.done,
    );
    const reads = recordTaskReads(database, () => phone.dispatch(setTaskDone(task, true)));

    expect(
      new Set(reads.flatMap(read => read.rows.map(row => JSON.parse(row.row_json).id))),
    ).toEqual(new Set([task.id]));
  });

  test("the checklist and the calendar search by date and never sort a whole range", async () => {
    const { database } = await createPhoneWithTasks(fieldsList);
    const reads = recordTaskReads(database, () => {
      readChecklist(database, TODAY, LIMITS);
      readDayCounts(database, "2027-01-01", "2027-02-01", TODAY);
    });
    const planSteps = reads
      .flatMap(({ sql, parameters }) => database.selectAll(`EXPLAIN QUERY PLAN ${sql}`, parameters))
      .map(step => step.detail);

    const taskSteps = planSteps.filter(step => /^(SCAN|SEARCH) tasks/.test(step));
    expect(taskSteps).toHaveLength(reads.length);
    expect(taskSteps.filter(step => !/^SEARCH .*_date[<>]/.test(step))).toEqual([]);
    expect(planSteps).not.toContain("USE TEMP B-TREE FOR ORDER BY");
  });
});
