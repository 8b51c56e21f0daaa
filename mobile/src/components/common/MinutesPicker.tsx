import type { ReactNode } from "react";

import { formatDuration } from "../../domain/format";
import { Chip } from "./Chip";
import { ChipRow } from "./ChipRow";
import { Stepper } from "./Stepper";

interface MinutesPickerProps {
  minutes: number;
  presets: number[];
  range: { min: number; max: number };
  step?: number;
  onChange(minutes: number): void;
}

/** The usual lengths as chips, and a stepper for any other. */
export function MinutesPicker({
  minutes,
  presets,
  range,
  step,
  onChange,
}: MinutesPickerProps): ReactNode {
  return (
    <>
      <ChipRow label="Usual lengths">
        {presets.map(preset => (
          <Chip
            key={preset}
            label={formatDuration(preset)}
            tone="muted"
            isSelected={preset === minutes}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipRow>
      <Stepper
        label="Length"
        value={minutes}
        {...range}
        step={step}
        unit="min"
        onChange={onChange}
      />
    </>
  );
}
