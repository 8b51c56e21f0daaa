import { useState, type ReactNode } from "react";
import { useFieldArray, type UseFormReturn, useWatch } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { MAX_STEP_COUNT, type RoutineDraft, STEP_MINUTES_RANGE } from "../../domain/routines";
import { spacing } from "../../theme";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Card } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { Sheet } from "../common/Sheet";
import { AddRow } from "../plan/AddRow";
import { MinutesPicker } from "../common/MinutesPicker";
import { type StepDrag, StepRow } from "./StepRow";

const DEFAULT_STEP_MINUTES = 5;
const PRESET_MINUTES = [1, 5, 15];

export function StepList({ form }: { form: UseFormReturn<RoutineDraft> }): ReactNode {
  const { control, setValue } = form;
  const showSnackbar = useShowSnackbar();
  const { fields, append, insert, move, remove } = useFieldArray({ control, name: "steps" });
  const steps = useWatch({ control, name: "steps" });
  const drag = useSharedValue<StepDrag | null>(null);
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedStep = steps[selectedIndex];
  const rowHeights = fields.map(field => heightsById[field.id] ?? 0);

  function openSheet(index: number): void {
    Keyboard.dismiss();
    setSelectedIndex(index);
    setIsSheetVisible(true);
  }

  function moveStep(fromIndex: number, toIndex: number): void {
    move(fromIndex, toIndex);
    setSelectedIndex(toIndex);
    drag.set(null);
  }

  function removeSelectedStep(): void {
    setIsSheetVisible(false);
    remove(selectedIndex);
    if (!selectedStep?.label) return;
    const restoreStep = (): void => {
      if (form.getValues("steps").length >= MAX_STEP_COUNT) return;
      insert(selectedIndex, selectedStep, { shouldFocus: false });
    };
    showSnackbar({ text: "Step removed", action: { label: "Undo", onPress: restoreStep } });
  }

  return (
    <Card style={styles.card}>
      {fields.map(({ id }, index) => (
        <StepRow
          key={id}
          control={control}
          index={index}
          drag={drag}
          rowHeights={rowHeights}
          onHeightChange={height => setHeightsById(heights => ({ ...heights, [id]: height }))}
          onMove={toIndex => moveStep(index, toIndex)}
          onOpenOptions={() => openSheet(index)}
        />
      ))}
      {fields.length < MAX_STEP_COUNT ? (
        <AddRow
          title="Add a step"
          onPress={() => append({ label: "", minutes: DEFAULT_STEP_MINUTES })}
        />
      ) : (
        <ListRow
          title={`A routine holds up to ${MAX_STEP_COUNT} steps`}
          titleColor="textSecondary"
        />
      )}
      <Sheet
        isVisible={isSheetVisible}
        title={selectedStep?.label || "New step"}
        message={`Step ${selectedIndex + 1} of ${fields.length}`}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <ButtonRow growingIndex={1}>
            <Button
              label="Remove"
              icon="trash-outline"
              variant="secondary"
              onPress={removeSelectedStep}
            />
            <Button label="Done" onPress={() => setIsSheetVisible(false)} />
          </ButtonRow>
        }>
        <MinutesPicker
          minutes={selectedStep?.minutes ?? DEFAULT_STEP_MINUTES}
          presets={PRESET_MINUTES}
          range={STEP_MINUTES_RANGE}
          onChange={minutes =>
            setValue(`steps.${selectedIndex}.minutes`, minutes, { shouldDirty: true })
          }
        />
        {fields.length > 1 && (
          <View style={styles.moveButtons}>
            <Button
              label="Move up"
              icon="arrow-up"
              variant="text"
              isDisabled={selectedIndex === 0}
              onPress={() => moveStep(selectedIndex, selectedIndex - 1)}
            />
            <Button
              label="Move down"
              icon="arrow-down"
              variant="text"
              isDisabled={selectedIndex === fields.length - 1}
              onPress={() => moveStep(selectedIndex, selectedIndex + 1)}
            />
          </View>
        )}
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  moveButtons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginHorizontal: -spacing.lg,
  },
});
