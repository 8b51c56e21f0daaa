import type { ReactNode } from "react";

import { formatDuration } from "../../domain/format";
import { Chip } from "../common/Chip";
import { ChipRow } from "../common/ChipRow";
import { Stepper } from "../common/Stepper";

interface MinutesPickerProps {
  minutes: number;
  presets: number[];
  range: { min: number; max: number };
  onChange(minutes: number): void;
}

/** The usual lengths as chips, and a stepper for any other. */
export function MinutesPicker({
  minutes,
  presets,
  range,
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
      <Stepper label="Length" value={minutes} {...range} unit="min" onChange={onChange} />
    </>
  );
}
