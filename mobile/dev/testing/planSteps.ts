import { fireEvent, screen } from "@testing-library/react-native";

import { pressByRole, renderApp } from "./renderApp";
import { createSignedInPhone, type TestPhone } from "./testPhone";

export async function openPlan(preparePhone?: (phone: TestPhone) => void): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  preparePhone?.(phone);
  await renderApp(phone);
  await pressByRole("tab", /^Plan/);
  return phone;
}

export async function chooseFromAddMenu(option: string): Promise<void> {
  await pressByRole("button", "Add to plan");
  await pressByRole("button", option);
}

export async function chooseTaskOption(title: string, option: string): Promise<void> {
  await pressByRole("button", `Options for ${title}`);
  await pressByRole("button", option);
}

/** Replaces the text of the input named `label`. */
export async function typeInto(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
