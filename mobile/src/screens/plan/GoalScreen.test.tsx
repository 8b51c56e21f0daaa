import { screen } from "@testing-library/react-native";

import { openPlan, typeInto } from "../../../dev/testing/planSteps";
import { pressByRole } from "../../../dev/testing/renderApp";
import { createGoal } from "../../store/goals";

const GOAL_ID = "5b0f1c1e-6d0a-4b0e-9a55-0c7d1f2a3b4c";
const DRAFT = {
  title: "Learn guitar",
  weeks: 2,
  startsNextWeek: false,
  tasks: [
    { weekIndex: 0, title: "Learn G" },
    { weekIndex: 0, title: "Tune it" },
    { weekIndex: 1, title: "Play a song" },
  ],
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-13T09:00+01:00") });
});

async function openGoal(draft = DRAFT) {
  const phone = await openPlan(({ dispatch }) => dispatch(createGoal(GOAL_ID, draft)));
  await pressByRole("button", "Goals");
  await pressByRole("button", /^Learn guitar, 0 of 3 tasks done/);
  return phone;
}

test("shows the progress of each week", async () => {
  await openGoal();
  await pressByRole("checkbox", "Tune it");
  await screen.findByText("1 of 2");

  expect(screen.getByText("0 of 1")).toBeOnTheScreen();
});

test("adds a task to a week", async () => {
  const phone = await openGoal();
  await pressByRole("button", "Add a task to week 2");
  await typeInto("Task", "Record it");
  await pressByRole("button", "Save");

  expect(phone.listRows("tasks")).toContainEqual(
    expect.objectContaining({
      title: "Record it",
      goalId: GOAL_ID,
      weekIndex: 1,
      dueDate: "2027-01-18",
    }),
  );
});

test("dates the first task of an empty week to that week's Monday", async () => {
  const phone = await openGoal({ ...DRAFT, weeks: 3, startsNextWeek: true });
  await pressByRole("button", "Add a task to week 3");
  await typeInto("Task", "Record it");
  await pressByRole("button", "Save");

  expect(phone.listRows("tasks")).toContainEqual(
    expect.objectContaining({ title: "Record it", dueDate: "2027-02-01" }),
  );
});

test("renames the goal", async () => {
  const phone = await openGoal();
  await pressByRole("button", "Goal options");
  await pressByRole("button", "Rename");
  await typeInto("Goal", "Learn bass");
  await pressByRole("button", "Save");

  expect(phone.listRows("goals")).toMatchObject([{ title: "Learn bass" }]);
});

test("restores a deleted goal on Undo", async () => {
  await openGoal();
  await pressByRole("button", "Goal options");
  await pressByRole("button", "Delete goal");
  await screen.findByText("Big things start small");
  await pressByRole("button", "Undo");

  expect(await screen.findByRole("button", { name: /^Learn guitar, 0 of 3/ })).toBeOnTheScreen();
});
