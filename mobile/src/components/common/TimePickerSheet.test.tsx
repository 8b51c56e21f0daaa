import { screen, userEvent } from "@testing-library/react-native";

import { pressByRole, renderComponent } from "../../../dev/testing/renderApp";
import { createTestPhone } from "../../../dev/testing/testPhone";
import { TimePickerSheet } from "./TimePickerSheet";

beforeEach(() => jest.useFakeTimers());

async function openSheet(time, uses24HourClock) {
  const onSelect = jest.fn();
  const sheet = <TimePickerSheet isVisible time={time} onSelect={onSelect} onClose={jest.fn()} />;
  renderComponent(await createTestPhone({ uses24HourClock }), sheet);
  await screen.findByText("Pick a time");
  return onSelect;
}

test.each([
  ["23:00", "Increase hour", "00:00"],
  ["00:00", "Decrease hour", "23:00"],
  ["09:57", "Increase minute", "09:00"],
  ["09:00", "Decrease minute", "09:55"],
])("from %s, '%s' wraps to %s", async (time, buttonName, expectedTime) => {
  const onSelect = await openSheet(time, true);
  await pressByRole("button", buttonName);
  await pressByRole("button", "Set time");

  expect(onSelect).toHaveBeenCalledWith(expectedTime);
});

test.each([
  ["09:30", "12", "00:30"],
  ["21:30", "12", "12:30"],
  ["21:30", "7", "19:30"],
])("on a 12-hour clock at %s, the hour %s gives %s", async (time, hour, expectedTime) => {
  const onSelect = await openSheet(time, false);
  await userEvent.paste(screen.getByLabelText("Hour"), hour);
  await pressByRole("button", "Set time");

  expect(onSelect).toHaveBeenCalledWith(expectedTime);
});

test("PM moves a morning time to the evening", async () => {
  const onSelect = await openSheet("09:30", false);
  await pressByRole("radio", "PM");
  await pressByRole("button", "Set time");

  expect(onSelect).toHaveBeenCalledWith("21:30");
});
