import { screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";

import { pressByRole, renderComponent } from "../../../dev/testing/renderApp";
import { createTestPhone } from "../../../dev/testing/testPhone";
import { Stepper } from "./Stepper";

async function renderStepper(initialValue) {
  const onChange = jest.fn();
  function Form() {
    const [value, setValue] = useState(initialValue);
    onChange.mockImplementation(setValue);
    return <Stepper label="Length" value={value} min={1} max={120} step={5} onChange={onChange} />;
  }
  renderComponent(await createTestPhone(), <Form />);
  return onChange;
}

async function replaceText(text) {
  const input = screen.getByLabelText("Length");
  await userEvent.paste(input, text);
}

test.each([
  [25, "Increase length", 30],
  [1, "Increase length", 5],
  [23, "Decrease length", 20],
  [5, "Decrease length", 1],
])("from %i, '%s' gives %i", async (value, buttonName, expectedValue) => {
  const onChange = await renderStepper(value);
  await pressByRole("button", buttonName);

  expect(onChange).toHaveBeenLastCalledWith(expectedValue);
});

test("the button is disabled at the limit", async () => {
  await renderStepper(120);

  expect(screen.getByRole("button", { name: "Increase length" })).toBeDisabled();
});

test("a typed value is reported before the input loses focus", async () => {
  const onChange = await renderStepper(4);
  await userEvent.type(screen.getByLabelText("Length"), "2", { skipBlur: true });

  expect(onChange).toHaveBeenLastCalledWith(42);
});

test("typing past the limit restores the value from before the edit", async () => {
  const onChange = await renderStepper(1);
  await userEvent.type(screen.getByLabelText("Length"), "50");

  expect(onChange).toHaveBeenLastCalledWith(1);
});

test.each(["0", "121", "2.5", "-3", "ten"])("'%s' is refused with the range", async text => {
  const onChange = await renderStepper(25);
  await replaceText(text);

  expect(screen.getByRole("alert")).toHaveTextContent(/Enter a whole number from 1 to 120/);
  expect(onChange).not.toHaveBeenCalled();
});
