import { act, render, screen, userEvent } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { App } from "../../src/App";
import { AppProviders } from "../../src/AppProviders";
import type { TestPhone } from "./testPhone";

/** Renders the whole app on `phone`, and resolves when its first screen shows. */
export async function renderApp(phone: TestPhone): Promise<void> {
  render(<App runtime={phone.runtime} />);
  await screen.findAllByRole("heading");
}

/** Renders one component inside the app's providers, without a navigator. */
export function renderComponent(phone: TestPhone, component: ReactNode): void {
  render(<AppProviders runtime={phone.runtime}>{component}</AppProviders>);
}

/** Waits for the element, then presses it. */
export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Requires fake timers. Jumps ahead as a suspended app does, then runs one clock tick. */
export async function advanceClock(durationMs: number): Promise<void> {
  const tickMs = 1000;
  jest.setSystemTime(Date.now() + durationMs - tickMs);
  await act(() => jest.advanceTimersByTimeAsync(tickMs));
}
