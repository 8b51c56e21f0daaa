import { act, screen } from "@testing-library/react-native";

import { runIdleCallbacks } from "../../dev/testing/idleCallbacks";
import { pressByRole, renderApp } from "../../dev/testing/renderApp";
import { buildTask, storeTasks } from "../../dev/testing/rows";
import { createSignedInPhone } from "../../dev/testing/testPhone";
import { addDays } from "../domain/dates";
import { createTask } from "../store/tasks";

const queryHeadings = options => screen.queryAllByRole("heading", options);
const listTitles = headings => headings.map(heading => heading.props.children);

async function launchApp() {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  return phone;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-13T09:00+01:00") });
});

test("mounts only the Focus tab at launch", async () => {
  await launchApp();

  expect(listTitles(queryHeadings({ includeHiddenElements: true }))).toEqual(["Focus"]);
});

test("mounts the other tabs in idle time", async () => {
  await launchApp();
  await runIdleCallbacks();

  expect(listTitles(queryHeadings({ includeHiddenElements: true }))).toEqual(
    expect.arrayContaining(["Plan", "Album", "Reminders", "Me"]),
  );
});

test("hides the tabs that it mounted in idle time from screen readers", async () => {
  await launchApp();
  await runIdleCallbacks();

  expect(listTitles(queryHeadings())).toEqual(["Focus"]);
});

test("a first visit shows what changed since the tab was mounted", async () => {
  const phone = await launchApp();
  await runIdleCallbacks();
  await act(async () => phone.dispatch(createTask({ title: "Buy stamps" })));
  await pressByRole("tab", /^Plan/);

  expect(screen.getByRole("checkbox", { name: "Buy stamps" })).toBeOnTheScreen();
});

test("a list that filled in idle time reads no further page before it is scrolled", async () => {
  const phone = await createSignedInPhone();
  const tasks = Array.from({ length: 60 }, (_, index) =>
    buildTask({ dueDate: addDays("2027-01-14", index) }),
  );
  storeTasks(phone, tasks);
  await renderApp(phone);
  await runIdleCallbacks();

  const queries = phone.runtime.queryClient.getQueryCache().findAll({ queryKey: ["checklist"] });
  expect(queries.map(query => query.state.data.upcomingItems.length)).toEqual([30]);
});

test("a hidden tab that fails to render leaves the timer usable", async () => {
  const phone = await launchApp();
  const { database } = phone.services;
  const { selectAll } = database;
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(database, "selectAll").mockImplementation((sql, parameters) => {
    if (sql.includes("album_entries")) throw new Error("disk I/O error");
    return selectAll(sql, parameters);
  });
  await runIdleCallbacks();
  logError.mockRestore();

  expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  expect(screen.getByText("Something went wrong", { includeHiddenElements: true })).toBeTruthy();
});
