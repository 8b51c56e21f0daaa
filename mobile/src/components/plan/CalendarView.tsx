import { useNavigation } from "@react-navigation/native";
import { memo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { addMonths, getMonthStart, type LocalDate } from "../../domain/dates";
import { formatDate } from "../../domain/format";
import { useCalendar } from "../../hooks/useCalendar";
import { useDayItems } from "../../hooks/useTasks";
import { spacing, springConfig } from "../../theme";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { MonthCalendar } from "../common/MonthCalendar";
import { RowGroup } from "../common/RowGroup";
import { SectionHeader } from "../common/SectionHeader";
import { AddRow } from "./AddRow";
import { TaskList } from "./TaskList";
import { useDayMarks } from "./useDayMarks";

interface CalendarViewProps {
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

const SWIPE_DISTANCE = 50;
const SWIPE_ACTIVATION_DISTANCE = 16;

export const CalendarView = memo(function CalendarView({
  selectedDate,
  onSelect,
}: CalendarViewProps): ReactNode {
  const navigation = useNavigation();
  const { today } = useCalendar();
  // Null follows the selected day, also when that changes at midnight.
  const [chosenMonth, setChosenMonth] = useState<LocalDate | null>(null);
  const month = chosenMonth ?? getMonthStart(selectedDate);
  const marksByDate = useDayMarks(month);
  const items = useDayItems(selectedDate);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragOffset.get() }] }));

  function shiftMonth(offset: number): void {
    setChosenMonth(addMonths(month, offset));
  }

  function showToday(): void {
    setChosenMonth(null);
    onSelect(today);
  }

  const swipeGesture = Gesture.Pan()
    .withTestId("month-swipe")
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(event => dragOffset.set(event.translationX / 3))
    .onEnd(({ translationX }) => {
      dragOffset.set(withSpring(0, springConfig));
      if (Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(shiftMonth, -Math.sign(translationX));
    });

  const isAwayFromToday = selectedDate !== today || month !== getMonthStart(today);
  const header = (
    <>
      <Card style={styles.card}>
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <Animated.View style={dragStyle}>
            <MonthCalendar
              month={month}
              onMonthChange={setChosenMonth}
              selectedDate={selectedDate}
              onSelect={onSelect}
              marksByDate={marksByDate}
            />
          </Animated.View>
        </GestureDetector>
      </Card>
      <SectionHeader
        title={formatDate(selectedDate, "dddd D MMMM")}
        trailing={
          isAwayFromToday && (
            <View style={styles.todayButton}>
              <Chip
                label="Today"
                icon="arrow-undo"
                accessibilityLabel="Back to today"
                onPress={showToday}
              />
            </View>
          )
        }
      />
    </>
  );
  const footer = (
    <RowGroup>
      <AddRow
        title="Add a task to this day"
        onPress={() => navigation.navigate("TaskEditor", { defaults: { dueDate: selectedDate } })}
      />
    </RowGroup>
  );

  return <TaskList sections={[{ key: "day", header, items, footer }]} />;
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.sm, overflow: "hidden" },
  todayButton: { marginVertical: -11 },
});
