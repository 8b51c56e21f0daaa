import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import {
  type AttackDraft,
  BLOCK_COUNT_RANGE,
  getDefaultBlockCount,
  getMaxBlockCount,
  MIN_BLOCK_MINUTES,
  TOTAL_MINUTES_RANGE,
} from "../../domain/attack";
import { formatDuration } from "../../domain/format";
import { spacing } from "../../theme";
import { Chip } from "../common/Chip";
import { ChipRow } from "../common/ChipRow";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { Stepper } from "../common/Stepper";
import { Switch } from "../common/Switch";

const PRESET_MINUTES = [15, 30, 60, 120];

/** The total time and the block count, which never exceeds what that time allows. */
export function AttackLengthFields({ control }: { control: Control<AttackDraft> }): ReactNode {
  const { field: totalMinutes } = useController({ control, name: "totalMinutes" });
  const { field: blockCount } = useController({ control, name: "blockCount" });

  function changeTotalMinutes(minutes: number): void {
    totalMinutes.onChange(minutes);
    if (blockCount.value)
      blockCount.onChange(Math.min(blockCount.value, getMaxBlockCount(minutes)));
  }

  return (
    <RowGroup>
      <View style={styles.totalTime}>
        <Stepper
          label="Total time"
          value={totalMinutes.value}
          {...TOTAL_MINUTES_RANGE}
          step={MIN_BLOCK_MINUTES}
          unit="min"
          onChange={changeTotalMinutes}
        />
        <ChipRow label="Usual lengths">
          {PRESET_MINUTES.map(minutes => (
            <Chip
              key={minutes}
              label={formatDuration(minutes)}
              tone="muted"
              isSelected={minutes === totalMinutes.value}
              onPress={() => changeTotalMinutes(minutes)}
            />
          ))}
        </ChipRow>
      </View>
      <ListRow
        title="Pip picks how many blocks"
        trailing={
          <Switch
            label="Pip picks how many blocks"
            isOn={blockCount.value === null}
            onChange={isOn =>
              blockCount.onChange(isOn ? null : getDefaultBlockCount(totalMinutes.value))
            }
          />
        }
      />
      {blockCount.value !== null && (
        <Stepper
          label="Blocks"
          value={blockCount.value}
          min={BLOCK_COUNT_RANGE.min}
          max={getMaxBlockCount(totalMinutes.value)}
          onChange={blockCount.onChange}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  totalTime: { paddingBottom: spacing.sm },
});
