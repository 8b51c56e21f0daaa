import { useRef, useState } from "react";
import type { TextInputProps } from "react-native";

interface IntegerInputOptions {
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
  /** Pads the value with zeros while the input is not being edited. */
  minDigitCount?: number;
}

export interface IntegerInput {
  inputProps: TextInputProps & { value: string };
  error: string | undefined;
  /** Replaces the value from outside the input, and discards the typed text and its error. */
  setValue(value: number): void;
}

/**
 * Reports each valid keystroke at once, because a tap on Save does not blur the input. Invalid text
 * restores the value from before the edit, so that "150" with `max` 120 does not leave 15 behind.
 */
export function useIntegerInput({
  value,
  min,
  max,
  onChange,
  minDigitCount = 1,
}: IntegerInputOptions): IntegerInput {
  const [draft, setDraft] = useState<string | null>(null);
  const [isInvalid, setIsInvalid] = useState(false);
  const valueBeforeEdit = useRef(value);

  function changeText(text: string): void {
    if (draft === null) valueBeforeEdit.current = value;
    const digits = text.trim();
    const isValid = /^\d+$/.test(digits) && Number(digits) >= min && Number(digits) <= max;
    const nextValue = isValid ? Number(digits) : valueBeforeEdit.current;
    setDraft(text);
    setIsInvalid(!isValid && digits !== "");
    if (nextValue !== value) onChange(nextValue);
  }

  function setValue(nextValue: number): void {
    setDraft(null);
    setIsInvalid(false);
    onChange(nextValue);
  }

  return {
    inputProps: {
      value: draft ?? String(value).padStart(minDigitCount, "0"),
      inputMode: "numeric",
      returnKeyType: "done",
      selectTextOnFocus: true,
      onChangeText: changeText,
      onBlur: () => setDraft(null),
    },
    error: isInvalid ? `Enter a whole number from ${min} to ${max}` : undefined,
    setValue,
  };
}
