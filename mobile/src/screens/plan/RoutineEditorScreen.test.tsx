import { screen } from "@testing-library/react-native";

import {
  chooseFromAddMenu,
  chooseTaskOption,
  openPlan,
  typeInto,
} from "../../../dev/testing/planSteps";
import { pressByRole } from "../../../dev/testing/renderApp";
import { ROUTINE_TEMPLATES } from "../../domain/routineTemplates";
import { saveRoutine } from "../../store/routines";

const ROUTINE_ID = "5b0f1c1e-6d0a-4b0e-9a55-0c7d1f2a3b4c";
const DRAFT = ROUTINE_TEMPLATES.windDown;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-13T09:00+01:00") });
});

function openPlanWithRoutine(fields = {}) {
  return openPlan(({ dispatch }) => dispatch(saveRoutine(ROUTINE_ID, { ...DRAFT, ...fields })));
}

async function editRoutine(fields?) {
  const phone = await openPlanWithRoutine(fields);
  await chooseTaskOption(DRAFT.title, "Edit routine");
  await screen.findByLabelText("Name");
  return phone;
}

describe("the editor", () => {
  test("makes a routine from a template in two taps", async () => {
    await openPlan();
    await chooseFromAddMenu("New routine");
    await pressByRole("button", "Wind-down template");
    await pressByRole("button", "Save");

    expect(await screen.findByText("21:30 · Routine · 3 steps")).toBeOnTheScreen();
  });

  test("brings back typed text that a template replaced", async () => {
    await openPlan();
    await chooseFromAddMenu("New routine");
    await typeInto("Name", "Stretch");
    await pressByRole("button", "Morning template");
    await pressByRole("button", "Undo");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Stretch");
  });

  test("has Pip say when the routine would end", async () => {
    await editRoutine();
    await pressByRole("button", "Step 1 length, 5 minutes");
    await pressByRole("radio", "15 min");
    await pressByRole("button", "Done");

    expect(await screen.findByText("You'd be done by 22:00.")).toBeOnTheScreen();
  });

  test("reorders a step without dragging", async () => {
    const phone = await editRoutine();
    await pressByRole("button", "Move or remove step 1");
    await pressByRole("button", "Move down");
    await pressByRole("button", "Done");
    await pressByRole("button", "Save");

    const [first, second, third] = DRAFT.steps;
    expect(phone.listRows("routines")[0].steps).toEqual([second, first, third]);
  });

  test("offers no 13th step", async () => {
    await editRoutine({ steps: Array(11).fill(DRAFT.steps[0]) });
    await pressByRole("button", "Add a step");

    expect(screen.queryByRole("button", { name: "Add a step" })).toBeNull();
  });

  test("asks for a name for a blank step", async () => {
    await editRoutine();
    await pressByRole("button", "Add a step");
    await pressByRole("button", "Save");

    expect(await screen.findByText("Name this step, or remove it")).toBeOnTheScreen();
  });

  test("asks for at least one weekday", async () => {
    await editRoutine({ weekdays: [3] });
    await pressByRole("checkbox", "Wednesday");
    await pressByRole("button", "Save");

    expect(await screen.findByText("Pick at least one day")).toBeOnTheScreen();
  });

  test("takes a paused routine off the checklist", async () => {
    await editRoutine();
    await pressByRole("switch", "Pause for now");
    await pressByRole("button", "Save");

    expect(await screen.findByText("Add a task for today")).toBeOnTheScreen();
  });

  test("restores a deleted routine on Undo", async () => {
    const phone = await editRoutine();
    await pressByRole("button", "Delete routine");
    expect(phone.listRows("routines")).toEqual([]);
    await pressByRole("button", "Undo");

    expect(phone.listRows("routines")).toMatchObject([DRAFT]);
  });
});

describe("a routine's day", () => {
  test("can be brought back from the calendar after a skip", async () => {
    await openPlanWithRoutine();
    await chooseTaskOption(DRAFT.title, "Skip this day");
    await screen.findByText("Skipped this time");
    await pressByRole("radio", "Calendar");
    await chooseTaskOption(DRAFT.title, "Don't skip");

    expect(await screen.findByText("21:30 · Routine · 3 steps")).toBeOnTheScreen();
  });

  test("without steps opens Focus", async () => {
    await openPlanWithRoutine({ steps: [] });
    await pressByRole("button", `Start ${DRAFT.title}`);

    expect(
      await screen.findByRole("button", { name: `Up next, ${DRAFT.title}` }),
    ).toBeOnTheScreen();
  });

  test("counts toward the consistency once it is done", async () => {
    await openPlanWithRoutine();
    await pressByRole("checkbox", DRAFT.title);
    await pressByRole("button", "Routines");

    expect(await screen.findByText("Done once so far")).toBeOnTheScreen();
  });
});
