import { screen } from "@testing-library/react-native";

import { pressByRole, renderComponent } from "../../../dev/testing/renderApp";
import { createTestPhone } from "../../../dev/testing/testPhone";
import { DatePickerSheet } from "./DatePickerSheet";

const TODAY = "2027-01-13";

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T12:00Z`) }));

async function openSheet() {
  const onSelect = jest.fn();
  renderComponent(
    await createTestPhone(),
    <DatePickerSheet
      isVisible
      date={TODAY}
      minDate={TODAY}
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );
  return onSelect;
}

test("a day of a later month can be picked", async () => {
  const onSelect = await openSheet();
  await pressByRole("button", "Next month");
  await pressByRole("radio", "Sunday 28 February");

  expect(onSelect).toHaveBeenCalledWith("2027-02-28");
});

test("days before minDate are disabled", async () => {
  await openSheet();

  expect(await screen.findByRole("radio", { name: "Tuesday 12 January" })).toBeDisabled();
});
