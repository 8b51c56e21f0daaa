import { act, screen } from "@testing-library/react-native";

import { runIdleCallbacks } from "../../dev/testing/idleCallbacks";
import { pressByRole, renderApp } from "../../dev/testing/renderApp";
import { createSignedInPhone } from "../../dev/testing/testPhone";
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
