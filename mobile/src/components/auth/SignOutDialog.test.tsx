import { act, screen } from "@testing-library/react-native";

import { advanceClock, pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { buildBlocks, RUN_START } from "../../../dev/testing/runs";
import { createSignedInPhone, TEST_PASSWORD } from "../../../dev/testing/testPhone";
import { typeByLabel } from "../../../dev/testing/typeByLabel";
import { MINUTE_MS } from "../../domain/dates";
import { startAttack } from "../../store/run";
import { startSession } from "../../store/timer";

const startSlides = () => startAttack({ title: "Finish the slides" }, buildBlocks([20, 20]));

beforeEach(() => {
  jest.useFakeTimers({ now: RUN_START });
});

async function renderAfter12Minutes(startClock) {
  const phone = await createSignedInPhone();
  phone.dispatch(startClock);
  await renderApp(phone);
  await advanceClock(12 * MINUTE_MS);
  return phone;
}

async function confirmSignOut() {
  await pressByRole("tab", /^Me/);
  await pressByRole("button", "Sign out");
  await pressByRole("button", /^(Stop and sign out|Sign out now)$/);
}

const findSignInButton = () => screen.findByRole("button", { name: "Sign in with account" });

test("signing out during a run cancels it on the server", async () => {
  const { api } = await renderAfter12Minutes(startSlides());

  await confirmSignOut();
  await findSignInButton();

  const secondPhone = await createSignedInPhone({ api });
  expect(secondPhone.listRows("attackRuns")).toMatchObject([{ status: "cancelled" }]);
});

test("signing out during focus stores its minutes on the server", async () => {
  const { api } = await renderAfter12Minutes(startSession());

  await confirmSignOut();
  await findSignInButton();

  const secondPhone = await createSignedInPhone({ api });
  expect(secondPhone.listRows("focusSessions")).toMatchObject([
    { actualMinutes: 12, status: "abandoned" },
  ]);
});

test.each([
  ["offline", phone => phone.services.connectivity.setOnline(false)],
  ["the server fails", phone => phone.api.interceptRequests(() => ({ status: 500 }))],
  ["the server hangs", phone => phone.api.interceptRequests(() => new Promise(() => undefined))],
])("signing out during focus asks before it loses the minutes: %s", async (_name, breakSync) => {
  const phone = await renderAfter12Minutes(startSession());
  await act(async () => breakSync(phone));

  await confirmSignOut();

  expect(
    await screen.findByText(
      /You'd lose 1 unsynced change/,
      {},
      { timeout: 15_000, interval: 1000 },
    ),
  ).toBeOnTheScreen();
  expect(phone.listRows("focusSessions")).toMatchObject([{ actualMinutes: 12 }]);
});

test("a double tap on “Stop and sign out” does not answer the question that follows", async () => {
  const phone = await renderAfter12Minutes(startSession());
  await act(async () => phone.services.connectivity.setOnline(false));

  await confirmSignOut();
  await pressByRole("button", "Sign out anyway");

  expect(phone.getState().auth.status).toBe("signedIn");
});

test("another user's sign-in asks before it drops an expired session's running focus", async () => {
  const phone = await renderAfter12Minutes(startSession());
  phone.api.expireTokens();
  await act(() => phone.runSync());

  await typeByLabel("Email", "other@example.com");
  await typeByLabel("Password", TEST_PASSWORD);
  await pressByRole("button", "Sign in with account");

  expect(await screen.findByText(/You'd lose 1 unsynced change/)).toBeOnTheScreen();
});
