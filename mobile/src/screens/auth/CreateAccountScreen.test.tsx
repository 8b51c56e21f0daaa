import { screen } from "@testing-library/react-native";

import { pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { createSignedInPhone, createTestPhone, TEST_EMAIL } from "../../../dev/testing/testPhone";
import { typeByLabel } from "../../../dev/testing/typeByLabel";

beforeEach(() => {
  jest.useFakeTimers();
});

async function openCreateAccount(options = {}) {
  const phone = await createTestPhone(options);
  await renderApp(phone);
  await pressByRole("button", "Create account");
  return phone;
}

async function submitAccount(
  name = "Test account",
  email = TEST_EMAIL,
  password = "correct horse",
) {
  await typeByLabel("Name", name);
  await typeByLabel("Email", email);
  await typeByLabel("Password", password);
  await pressByRole("button", "Create account");
}

test("the account gets the trimmed name and the phone's time zone", async () => {
  const { api } = await openCreateAccount({ timeZone: "Asia/Seoul" });

  await submitAccount("  Test account ");

  await screen.findByRole("heading", { name: "Focus" });
  expect(api.listRows("users")).toMatchObject([
    { displayName: "Test account", timezone: "Asia/Seoul" },
  ]);
});

test("each invalid field shows its error", async () => {
  await openCreateAccount();

  await submitAccount(" ", "test@example", "short");

  expect(await screen.findByText("Enter your name")).toBeOnTheScreen();
  expect(screen.getByText("Enter an email like name@example.com")).toBeOnTheScreen();
  expect(screen.getByText("Use 8 to 128 characters")).toBeOnTheScreen();
});

test("an email that has an account is an error of its field", async () => {
  const { api } = await createSignedInPhone();
  await openCreateAccount({ api });

  await submitAccount();

  expect(await screen.findByText(/This email already has an account/)).toBeOnTheScreen();
  expect(screen.queryByText("Couldn't create your account")).toBeNull();
});

test("a failed request keeps what was typed", async () => {
  await openCreateAccount({ isOnline: false });

  await submitAccount();

  expect(await screen.findByText("Couldn't create your account")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Test account");
});

test("going back asks before typed text is lost", async () => {
  await openCreateAccount();
  await typeByLabel("Name", "Test account");

  await pressByRole("button", "Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
