import type { ReactNode } from "react";

import { formatCount } from "../../domain/format";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";

interface StartControlsProps {
  minutes: number;
  onStart(): void;
  onChangeLength(): void;
}

export function StartControls({ minutes, onStart, onChangeLength }: StartControlsProps): ReactNode {
  return (
    <ButtonRow growingIndex={0}>
      <Button label="Start" icon="play" onPress={onStart} />
      <Button
        label={`${minutes} min`}
        accessibilityLabel={`Change length, ${formatCount(minutes, "minute")}`}
        icon="options-outline"
        variant="secondary"
        onPress={onChangeLength}
      />
    </ButtonRow>
  );
}
