import type { ReactNode } from "react";

import { formatCount } from "../../domain/format";
import { FOCUS_MINUTES_RANGE } from "../../domain/timer";
import { Button } from "../common/Button";
import { ListRow } from "../common/ListRow";
import { MinutesPicker } from "../common/MinutesPicker";
import { RowGroup } from "../common/RowGroup";
import { Sheet } from "../common/Sheet";
import { UserMascot } from "../common/UserMascot";

interface SessionLengthSheetProps {
  isVisible: boolean;
  minutes: number;
  defaultMinutes: number;
  onMinutesChange(minutes: number): void;
  onStart(minutes: number): void;
  onClose(): void;
}

const QUICK_START_MINUTES = 5;
const PRESET_MINUTES = [15, 25, 45, 60];

export function SessionLengthSheet({
  isVisible,
  minutes,
  defaultMinutes,
  onMinutesChange,
  onStart,
  onClose,
}: SessionLengthSheetProps): ReactNode {
  return (
    <Sheet
      isVisible={isVisible}
      title="How long this time?"
      message={`Your usual stays at ${formatCount(defaultMinutes, "minute")}.`}
      mascot={<UserMascot />}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}>
      <RowGroup tone="primary">
        <ListRow
          title={`Just ${QUICK_START_MINUTES} minutes`}
          titleColor="primary"
          subtitle="Start small, right now."
          icon="play"
          onPress={() => onStart(QUICK_START_MINUTES)}
        />
      </RowGroup>
      <MinutesPicker
        minutes={minutes}
        presets={PRESET_MINUTES}
        range={FOCUS_MINUTES_RANGE}
        step={5}
        onChange={onMinutesChange}
      />
    </Sheet>
  );
}
