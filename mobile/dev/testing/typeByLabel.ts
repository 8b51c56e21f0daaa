import { fireEvent, screen } from "@testing-library/react-native";

/** Waits for the field, then replaces its text. */
export async function typeByLabel(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
