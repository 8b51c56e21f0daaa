import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { formatDuration } from "../../domain/format";
import { ESTIMATED_MINUTES_RANGE } from "../../domain/tasks";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Sheet } from "../common/Sheet";
import { MinutesPicker } from "../common/MinutesPicker";
import { ValueRow } from "./ValueRow";

interface EstimateRowProps {
  minutes: number | null;
  onChange(minutes: number | null): void;
}

const DEFAULT_MINUTES = 25;
const PRESET_MINUTES = [5, 15, 25, 60];

export function EstimateRow({ minutes, onChange }: EstimateRowProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const shownMinutes = minutes ?? DEFAULT_MINUTES;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function confirmMinutes(confirmedMinutes: number | null): void {
    onChange(confirmedMinutes);
    setIsSheetVisible(false);
  }

  return (
    <>
      <ValueRow
        label="Takes about"
        icon="hourglass-outline"
        value={minutes === null ? null : formatDuration(minutes)}
        placeholder="Not sure"
        onPress={openSheet}
      />
      <Sheet
        isVisible={isSheetVisible}
        title="How long might it take?"
        message="A rough guess is fine."
        onClose={() => setIsSheetVisible(false)}
        footer={
          <ButtonRow>
            <Button label="Not sure" variant="secondary" onPress={() => confirmMinutes(null)} />
            <Button label="Done" onPress={() => confirmMinutes(shownMinutes)} />
          </ButtonRow>
        }>
        <MinutesPicker
          minutes={shownMinutes}
          presets={PRESET_MINUTES}
          range={ESTIMATED_MINUTES_RANGE}
          onChange={onChange}
        />
      </Sheet>
    </>
  );
}
