import { screen } from "@testing-library/react-native";

import { createProblem } from "../../../dev/inMemoryApi/http";
import { pressByRole, renderApp } from "../../../dev/testing/renderApp";
import { createTestPhone, TEST_EMAIL } from "../../../dev/testing/testPhone";
import { typeByLabel } from "../../../dev/testing/typeByLabel";

const REQUEST_ROUTE = "POST /v1/auth/password-reset";

beforeEach(() => {
  jest.useFakeTimers();
});

async function requestCode(requestReply = { status: 202 }) {
  const phone = await createTestPhone();
  const replies = {
    "GET /v1/auth/options": { status: 200, body: { passwordResetAvailable: true } },
    [REQUEST_ROUTE]: requestReply,
    "POST /v1/auth/password-reset/confirm": createProblem(400, "invalid_reset_code"),
  };
  phone.api.interceptRequests(({ route }) => replies[route]);
  await renderApp(phone);
  await typeByLabel("Email", TEST_EMAIL);
  await pressByRole("button", "Forgot password?");
  await pressByRole("button", "Send code");
  return phone;
}

function getCodeRequests({ api }) {
  return api.requests.filter(({ route }) => route === REQUEST_ROUTE);
}

test("the code goes to the email that was typed on Sign-in", async () => {
  const phone = await requestCode();

  await screen.findByText("Check your email");

  expect(getCodeRequests(phone)).toMatchObject([{ body: { email: TEST_EMAIL } }]);
});

test("a refused request for a code says so", async () => {
  await requestCode(createProblem(429, "rate_limited"));

  expect(await screen.findByText("Couldn't send the code")).toBeOnTheScreen();
});

test("a wrong code is an error of its field, and keeps the new password", async () => {
  await requestCode();
  await typeByLabel("6-digit code", "123456");
  await typeByLabel("New password", "a new password");

  await pressByRole("button", "Save and sign in");

  expect(await screen.findByText("This code is wrong or has expired")).toBeOnTheScreen();
  expect(screen.getByLabelText("New password")).toHaveDisplayValue("a new password");
});

test("a new code can be requested", async () => {
  const phone = await requestCode();

  await pressByRole("button", "Send a new code");

  await screen.findByText("A new code is on its way");
  expect(getCodeRequests(phone)).toHaveLength(2);
});
