import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { DayCounts } from "../../database/tasks";
import { addMonths, getMonthStart, type LocalDate } from "../../domain/dates";
import { formatCount, formatDate } from "../../domain/format";
import { useCalendar } from "../../hooks/useCalendar";
import { useDayCounts, useDayItems } from "../../hooks/useTasks";
import { spacing, springConfig, type ColorName } from "../../theme";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { MonthCalendar, type DayMarks } from "../common/MonthCalendar";
import { RowGroup } from "../common/RowGroup";
import { SectionHeader } from "../common/SectionHeader";
import { AddRow } from "./AddRow";
import { TaskList } from "./TaskList";

interface CalendarViewProps {
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

const SWIPE_DISTANCE = 50;
const SWIPE_ACTIVATION_DISTANCE = 16;

function toDayMarks({ goalCount, openCount, closedCount }: DayCounts): DayMarks {
  return {
    dotColors: [
      ...Array<ColorName>(goalCount).fill("insight"),
      ...Array<ColorName>(openCount).fill("accent"),
      ...Array<ColorName>(closedCount).fill("textSecondary"),
    ],
    description: formatCount(goalCount + openCount + closedCount, "task"),
  };
}

export function CalendarView({ selectedDate, onSelect }: CalendarViewProps): ReactNode {
  const navigation = useNavigation();
  const { today } = useCalendar();
  const [month, setMonth] = useState(getMonthStart(selectedDate));
  const countsByDate = useDayCounts(month);
  const items = useDayItems(selectedDate);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragOffset.get() }] }));

  function shiftMonth(offset: number): void {
    setMonth(addMonths(month, offset));
  }

  function showToday(): void {
    setMonth(getMonthStart(today));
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
              onMonthChange={setMonth}
              selectedDate={selectedDate}
              onSelect={onSelect}
              getDayMarks={date => countsByDate[date] && toDayMarks(countsByDate[date])}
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
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.sm, overflow: "hidden" },
  todayButton: { marginVertical: -11 },
});
