import { useState, type ReactNode } from "react";

import { formatCount } from "../../domain/format";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { SessionLengthSheet } from "./SessionLengthSheet";

interface StartControlsProps {
  minutes: number;
  defaultMinutes: number;
  onMinutesChange(minutes: number): void;
  onStart(minutes: number): void;
}

export function StartControls(props: StartControlsProps): ReactNode {
  const { minutes, onStart } = props;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ButtonRow growingIndex={0}>
        <Button label="Start" icon="play" onPress={() => onStart(minutes)} />
        <Button
          label={`${minutes} min`}
          accessibilityLabel={`Change length, ${formatCount(minutes, "minute")}`}
          icon="options-outline"
          variant="secondary"
          onPress={() => setIsSheetVisible(true)}
        />
      </ButtonRow>
      <SessionLengthSheet
        {...props}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
