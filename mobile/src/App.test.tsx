import { act, screen } from "@testing-library/react-native";

import { pressByRole, renderApp } from "../dev/testing/renderApp";
import { createSignedInPhone, createTestPhone } from "../dev/testing/testPhone";
import { messageChanged } from "./store/interfaceSlice";
import { setAppearance } from "./store/settings";
import { darkTheme } from "./theme";

beforeEach(() => jest.useFakeTimers());

test("the splash screen hides when the first screen shows", async () => {
  const phone = await createTestPhone();
  await renderApp(phone);

  expect(phone.services.device.isSplashScreenVisible).toBe(false);
});

test.each(["Plan", "Album", "Reminders", "Me"])("the %s tab opens its screen", async name => {
  await renderApp(await createSignedInPhone());
  await pressByRole("tab", name);

  expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name })).toBeSelected();
});

test("the dark appearance overrides a light system setting", async () => {
  const phone = await createSignedInPhone();
  phone.dispatch(setAppearance("dark"));
  await renderApp(phone);

  expect(screen.getByRole("heading", { name: "Focus" })).toHaveStyle({
    color: darkTheme.colors.text,
  });
});

test("a message from the store shows in the snackbar", async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  act(() => void phone.dispatch(messageChanged("Couldn't save")));

  expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
});

test("a render error offers a retry that recovers", async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  const logError = jest.spyOn(console, "error").mockImplementation();
  const selectAll = jest.spyOn(phone.services.database, "selectAll").mockImplementation(() => {
    throw new Error("disk I/O error");
  });
  await pressByRole("button", "Stats");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  selectAll.mockRestore();
  logError.mockRestore();
  await pressByRole("button", "Try again");
  expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
});
