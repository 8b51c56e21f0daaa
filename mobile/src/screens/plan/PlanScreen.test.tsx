import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { runIdleCallbacks } from "../../../dev/testing/idleCallbacks";
import {
  chooseFromAddMenu,
  chooseTaskOption,
  openPlan,
  typeInto,
} from "../../../dev/testing/planSteps";
import { advanceClock, pressByRole } from "../../../dev/testing/renderApp";
import { buildTask, storeTasks } from "../../../dev/testing/rows";
import { putRows } from "../../database/rows";
import { addDays, HOUR_MS, SECOND_MS } from "../../domain/dates";
import { startSession } from "../../store/timer";

const TODAY = "2027-01-13";
const TITLE = "Outline the essay";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-13T09:00+01:00") });
});

function openPlanWithTasks(...fieldsList) {
  const tasks = fieldsList.map(fields => buildTask({ dueDate: TODAY, ...fields }));
  return openPlan(phone => storeTasks(phone, tasks));
}

describe("the checklist", () => {
  test("invites a first task", async () => {
    await openPlan();

    expect(screen.getByText("Nothing planned yet")).toBeOnTheScreen();
  });

  test("ticks a task on a tap, offline", async () => {
    const phone = await openPlanWithTasks({}, { title: "Call the dentist" });
    act(() => phone.services.connectivity.setOnline(false));
    await pressByRole("checkbox", TITLE);

    expect(await screen.findByRole("checkbox", { name: TITLE, checked: true })).toBeOnTheScreen();
    expect(await screen.findByText("1 of 2")).toBeOnTheScreen();
  });

  test("leaves a task unticked after a double tap", async () => {
    const phone = await openPlanWithTasks({});
    fireEvent.press(screen.getByRole("checkbox", { name: TITLE }));
    fireEvent.press(screen.getByRole("checkbox", { name: TITLE }));
    await advanceClock(SECOND_MS);

    expect(screen.getByRole("checkbox", { name: TITLE })).not.toBeChecked();
    expect(phone.listRows("tasks")).toMatchObject([{ done: false }]);
  });

  test("takes the tick back when it cannot be stored", async () => {
    const phone = await openPlanWithTasks({});
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    jest.spyOn(phone.services.database, "runTransaction").mockImplementationOnce(() => {
      throw new Error("database or disk is full");
    });
    await pressByRole("checkbox", TITLE);
    await screen.findByText(/^Couldn't save/);

    expect(screen.getByRole("checkbox", { name: TITLE })).not.toBeChecked();
  });

  test("offers a photo or video for a done task", async () => {
    await openPlanWithTasks({ done: true });

    expect(screen.getByRole("button", { name: `Add photo/video: ${TITLE}` })).toBeOnTheScreen();
  });

  test("re-renders no other row on a toggle", async () => {
    await openPlanWithTasks({}, { title: "Call the dentist" });
    const getOtherRowProps = () => screen.getByText("Call the dentist").props;
    const propsBeforeToggle = getOtherRowProps();
    await pressByRole("checkbox", TITLE);
    await screen.findByText("1 of 2");

    expect(getOtherRowProps()).toBe(propsBeforeToggle);
  });

  test("re-renders no row when a session starts", async () => {
    const phone = await openPlanWithTasks({});
    const propsBeforeStart = screen.getByText(TITLE).props;
    await act(async () => phone.dispatch(startSession()));

    expect(screen.getByText(TITLE).props).toBe(propsBeforeStart);
  });

  test("opens and toggles with 15,000 tasks by reading under 2% of them", async () => {
    const tasks = Array.from({ length: 15_000 }, (_, index) =>
      buildTask({
        title: `Task ${index}`,
        dueDate: addDays(TODAY, Math.floor(index / 10) - 750),
        updatedAt: "2027-01-01T00:00:00.000Z",
      }),
    );
    let selectAll;
    await openPlan(({ services: { database } }) => {
      putRows(database, "tasks", tasks);
      selectAll = jest.spyOn(database, "selectAll");
    });
    await pressByRole("checkbox", "Task 7500");
    await screen.findByText("1 of 10");

    expect(selectAll.mock.results.flatMap(result => result.value).length).toBeLessThan(300);
  });

  test("says so when today is all done", async () => {
    await openPlanWithTasks({ done: true });

    expect(screen.getByText("All done for today")).toBeOnTheScreen();
  });

  test("folds today's unfinished task away at midnight", async () => {
    await openPlanWithTasks({});
    await advanceClock(15 * HOUR_MS);

    expect(await screen.findByText("1 from earlier days")).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox", { name: TITLE })).toBeNull();
  });

  test("moves an earlier task to today", async () => {
    const phone = await openPlanWithTasks({ dueDate: "2027-01-04" });
    await pressByRole("button", "1 from earlier days");
    await pressByRole("button", `Move to today: ${TITLE}`);

    expect(phone.listRows("tasks")).toMatchObject([{ dueDate: TODAY, done: false }]);
  });

  test("keeps a ticked earlier task in view, under today", async () => {
    await openPlanWithTasks({ dueDate: "2027-01-04" });
    await pressByRole("button", "1 from earlier days");
    await pressByRole("checkbox", TITLE);

    expect(await screen.findByText("1 of 1")).toBeOnTheScreen();
  });

  test("moves a task to a picked day", async () => {
    await openPlanWithTasks({});
    await chooseTaskOption(TITLE, "Move to another day");
    await pressByRole("radio", "Friday 22 January");

    expect(await screen.findByRole("heading", { name: "Friday 22 January" })).toBeOnTheScreen();
  });

  test("keeps a later tick when a move is undone", async () => {
    const phone = await openPlanWithTasks({});
    await chooseTaskOption(TITLE, "Move to tomorrow");
    await pressByRole("checkbox", TITLE);
    await pressByRole("button", "Undo");

    expect(phone.listRows("tasks")).toMatchObject([{ dueDate: TODAY, done: true }]);
  });

  test("restores a deleted task on Undo", async () => {
    await openPlanWithTasks({});
    await chooseTaskOption(TITLE, "Delete");
    await screen.findByText("Nothing planned yet");
    await pressByRole("button", "Undo");

    expect(await screen.findByRole("checkbox", { name: TITLE })).toBeOnTheScreen();
  });

  test("opens Focus with the played task and its estimate", async () => {
    await openPlanWithTasks({ title: "First" }, { scheduledTime: "15:00", estimatedMinutes: 40 });
    await pressByRole("button", `Start ${TITLE}`);

    expect(await screen.findByRole("button", { name: `Up next, ${TITLE}` })).toBeOnTheScreen();
    expect(screen.getByRole("timer")).toHaveTextContent("40:00");
  });
});

describe("the task editor", () => {
  test("needs only a title", async () => {
    const phone = await openPlan();
    await chooseFromAddMenu("New task");
    await userEvent.type(await screen.findByLabelText("Task"), " Buy stamps ", {
      submitEditing: true,
    });

    expect(await screen.findByRole("checkbox", { name: "Buy stamps" })).toBeOnTheScreen();
    expect(phone.listRows("tasks")).toMatchObject([{ dueDate: TODAY, scheduledTime: null }]);
  });

  test("stores a time, its notification and an estimate", async () => {
    const phone = await openPlanWithTasks({});
    await chooseTaskOption(TITLE, "Edit");
    await pressByRole("button", "Time, Any time");
    await pressByRole("radio", "13:00");
    await pressByRole("button", "Set time");
    await pressByRole("switch", "Notify me then");
    await pressByRole("button", "Takes about, Not sure");
    await pressByRole("radio", "15 min");
    await pressByRole("button", "Done");
    await pressByRole("button", "Save");

    expect(phone.listRows("tasks")).toMatchObject([
      { scheduledTime: "13:00", notifyAtTime: true, estimatedMinutes: 15 },
    ]);
  });

  test("proposes the next full hour as the time", async () => {
    const phone = await openPlanWithTasks({});
    await chooseTaskOption(TITLE, "Edit");
    await pressByRole("button", "Time, Any time");
    await pressByRole("button", "Set time");
    await pressByRole("button", "Save");

    expect(phone.listRows("tasks")).toMatchObject([{ scheduledTime: "10:00" }]);
  });

  test("stores a pasted line break as a space", async () => {
    const phone = await openPlan();
    await chooseFromAddMenu("New task");
    await userEvent.paste(await screen.findByLabelText("Task"), "Buy stamps\r\nand envelopes");
    await pressByRole("button", "Save");

    expect(phone.listRows("tasks")).toMatchObject([{ title: "Buy stamps and envelopes" }]);
  });

  test("names the day of a task planned for later", async () => {
    await openPlan();
    await chooseFromAddMenu("New task");
    await typeInto("Task", "Buy stamps");
    await pressByRole("button", "Day, Today");
    await pressByRole("radio", "Friday 22 January");
    await pressByRole("button", "Save");

    expect(await screen.findByText("Planned for Friday 22 January")).toBeOnTheScreen();
  });

  test("refuses a title of 121 characters and keeps it", async () => {
    await openPlan();
    await chooseFromAddMenu("New task");
    await typeInto("Task", "a".repeat(121));
    await pressByRole("button", "Save");

    expect(await screen.findByText("Keep it to 120 characters")).toBeOnTheScreen();
    expect(screen.getByLabelText("Task")).toHaveDisplayValue("a".repeat(121));
  });

  test("asks before discarding typed text", async () => {
    await openPlan();
    await chooseFromAddMenu("New task");
    await typeInto("Task", "Buy stamps");
    await pressByRole("button", "Close");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("the calendar", () => {
  test("lists the tapped day's tasks", async () => {
    await openPlanWithTasks({ dueDate: "2027-01-21" });
    await pressByRole("radio", "Calendar");
    await pressByRole("radio", "Thursday 21 January, 1 task");

    expect(screen.getByRole("checkbox", { name: TITLE })).toBeOnTheScreen();
  });

  test("adds a task to the tapped day", async () => {
    const phone = await openPlan();
    await pressByRole("radio", "Calendar");
    await pressByRole("radio", "Thursday 21 January");
    await pressByRole("button", "Add a task to this day");
    await typeInto("Task", "Buy stamps");
    await pressByRole("button", "Save");

    expect(phone.listRows("tasks")).toMatchObject([{ dueDate: "2027-01-21" }]);
  });

  test("shows the next month on a left swipe", async () => {
    await openPlan();
    await pressByRole("radio", "Calendar");
    act(() =>
      fireGestureHandler(getByGestureTestId("month-swipe"), [
        { state: State.END, translationX: -90 },
      ]),
    );

    expect(await screen.findByText("February 2027")).toBeOnTheScreen();
  });

  test("is hidden from screen readers until it is chosen", async () => {
    await openPlan();
    await runIdleCallbacks();

    expect(screen.getByLabelText("Days", { includeHiddenElements: true })).not.toBeVisible();
    expect(screen.queryByLabelText("Days")).toBeNull();
  });

  test("keeps its month during a visit to the checklist", async () => {
    await openPlan();
    await runIdleCallbacks();
    await pressByRole("radio", "Calendar");
    await pressByRole("button", "Previous month");
    await pressByRole("radio", "Checklist");
    await pressByRole("radio", "Calendar");

    expect(screen.getByText("December 2026")).toBeOnTheScreen();
  });

  test("follows today into a new month", async () => {
    await openPlan();
    await runIdleCallbacks();
    await advanceClock(19 * 24 * HOUR_MS);
    await pressByRole("radio", "Calendar");

    expect(screen.getByRole("radio", { name: "Monday 1 February, today" })).toBeChecked();
  });

  test("returns to today from another month", async () => {
    await openPlan();
    await pressByRole("radio", "Calendar");
    await pressByRole("button", "Previous month");
    await pressByRole("button", "Back to today");

    expect(screen.getByRole("radio", { name: "Wednesday 13 January, today" })).toBeChecked();
  });
});
