import { screen, waitFor } from "@testing-library/react-native";

import { createProblem } from "../../../dev/inMemoryApi/http";
import { pressByRole, renderApp } from "../../../dev/testing/renderApp";
import {
  createSignedInPhone,
  createTestPhone,
  TEST_EMAIL,
  TEST_PASSWORD,
} from "../../../dev/testing/testPhone";
import { typeByLabel } from "../../../dev/testing/typeByLabel";
import { updateProfile } from "../../store/settings";

const FAILURE_TITLE = "Sign-in failed, try again";

beforeEach(() => {
  jest.useFakeTimers();
});

async function openSignIn(options = {}) {
  const { api } = await createSignedInPhone();
  const phone = await createTestPhone({ api, ...options });
  await renderApp(phone);
  return phone;
}

async function submitSignIn(email = TEST_EMAIL, password = TEST_PASSWORD) {
  await typeByLabel("Email", email);
  await typeByLabel("Password", password);
  await pressByRole("button", "Sign in with account");
}

test("the right password opens Focus", async () => {
  await openSignIn();

  await submitSignIn();

  expect(await screen.findByRole("heading", { name: "Focus" })).toBeOnTheScreen();
});

test("empty fields show their errors and send nothing", async () => {
  const { api } = await openSignIn();

  await pressByRole("button", "Sign in with account");

  expect(await screen.findByText("Enter your email")).toBeOnTheScreen();
  expect(screen.getByText("Enter your password")).toBeOnTheScreen();
  expect(api.requests.map(({ route }) => route)).not.toContain("POST /v1/auth/sign-in");
});

test.each([
  ["a refusal", createProblem(401, "invalid_credentials"), /Check your email and password/],
  ["a rate limit", createProblem(429, "rate_limited"), /Wait a few minutes/],
  ["an unreachable server", null, /can't reach the server/],
])("%s fails with its own advice", async (_name, reply, advice) => {
  const { api } = await openSignIn();
  api.interceptRequests(() => reply);

  await submitSignIn();

  expect(await screen.findByText(FAILURE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

test("offline, the failure says so", async () => {
  await openSignIn({ isOnline: false });

  await submitSignIn();

  expect(await screen.findByText(FAILURE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test("Create account keeps the values of a refused sign-in", async () => {
  await openSignIn();
  await submitSignIn("new@example.com", "another password");
  await screen.findByText(FAILURE_TITLE);

  await pressByRole("button", "Create account");

  await screen.findByLabelText("Name");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("new@example.com");
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("another password");
});

test("a server that sends no mail offers no password reset", async () => {
  const { runtime } = await openSignIn();

  await waitFor(() => expect(runtime.queryClient.getQueryData(["authOptions"])).toBeDefined());

  expect(screen.queryByRole("button", { name: "Forgot password?" })).toBeNull();
});

describe("after the session has expired with an unsynced change", () => {
  async function openExpiredSession() {
    const phone = await createSignedInPhone();
    await (await createTestPhone({ api: phone.api })).signUp("other@example.com");
    phone.api.expireTokens();
    phone.dispatch(updateProfile({ focusMinutes: 50 }));
    await phone.runSync();
    await renderApp(phone);
    return phone;
  }

  test("the email is filled in and the change is counted", async () => {
    await openExpiredSession();

    expect(screen.getByLabelText("Email")).toHaveDisplayValue(TEST_EMAIL);
    expect(screen.getByText(/1 change waiting to sync/)).toBeOnTheScreen();
  });

  test("the same user's sign-in syncs the change", async () => {
    const { api } = await openExpiredSession();

    await submitSignIn(TEST_EMAIL.toUpperCase());

    const getUser = () => api.listRows("users").find(user => user.authSubject === TEST_EMAIL);
    await waitFor(() => expect(getUser()).toMatchObject({ focusMinutes: 50 }));
  });

  test("another user's sign-in asks first, and Cancel keeps the change", async () => {
    const phone = await openExpiredSession();
    await submitSignIn("other@example.com");
    expect(await screen.findByText(/You'd lose 1 unsynced change/)).toBeOnTheScreen();

    await pressByRole("button", "Cancel");

    expect(phone.getState().outbox.entries).toHaveLength(1);
  });

  test("another user who confirms gets nothing of the first", async () => {
    const phone = await openExpiredSession();
    await submitSignIn("other@example.com");

    await pressByRole("button", "Switch anyway");

    await screen.findByRole("heading", { name: "Focus" });
    expect(phone.listRows("users")).toMatchObject([
      { authSubject: "other@example.com", focusMinutes: 25 },
    ]);
  });

  test("signing out instead clears the phone and the email", async () => {
    const phone = await openExpiredSession();

    await pressByRole("button", "Sign out instead");
    await pressByRole("button", "Sign out anyway");

    await waitFor(() => expect(screen.getByLabelText("Email")).toHaveDisplayValue(""));
    expect(phone.listRows("users")).toEqual([]);
  });
});
