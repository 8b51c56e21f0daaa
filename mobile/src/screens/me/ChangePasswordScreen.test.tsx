import { screen } from "@testing-library/react-native";

import { pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { createSignedInPhone, TEST_PASSWORD } from "../../../dev/testing/testPhone";
import { typeByLabel } from "../../../dev/testing/typeByLabel";

beforeEach(() => {
  jest.useFakeTimers();
});

async function submitPasswords(currentPassword, newPassword) {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  await pressByRole("tab", "Me");
  await pressByRole("button", "Change password");
  await typeByLabel("Current password", currentPassword);
  await typeByLabel("New password", newPassword);
  await pressByRole("button", "Save password");
  return phone;
}

test("a changed password returns to Me without a question", async () => {
  await submitPasswords(TEST_PASSWORD, "a new password");

  expect(await screen.findByText("Password changed")).toBeOnTheScreen();
  expect(await screen.findByRole("heading", { name: "Me" })).toBeOnTheScreen();
});

test("a wrong current password is an error of its field, and signs nobody out", async () => {
  const phone = await submitPasswords("not the password", "a new password");

  expect(await screen.findByText("This isn't your current password")).toBeOnTheScreen();
  expect(phone.getState().auth.status).toBe("signedIn");
});

test("a short new password is refused", async () => {
  await submitPasswords(TEST_PASSWORD, "short");

  expect(await screen.findByText("Use 8 to 128 characters")).toBeOnTheScreen();
});
