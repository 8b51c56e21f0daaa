import { useCallback, useDeferredValue, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Fab } from "../../components/common/Fab";
import { Pane } from "../../components/common/Pane";
import { Screen } from "../../components/common/Screen";
import { SegmentedControl } from "../../components/common/SegmentedControl";
import { CalendarView } from "../../components/plan/CalendarView";
import { ChecklistView } from "../../components/plan/ChecklistView";
import { MenuSheet } from "../../components/plan/MenuSheet";
import { PlanHeader } from "../../components/plan/PlanHeader";
import type { LocalDate } from "../../domain/dates";
import { useCalendar } from "../../hooks/useCalendar";
import { useIdleCount } from "../../hooks/useIdleCount";
import type { PlanStackParamList, TabScreenProps } from "../../navigation/routes";

const VIEW_OPTIONS = [
  { value: "checklist", label: "Checklist" },
  { value: "calendar", label: "Calendar" },
] as const;

export function PlanScreen({ navigation }: TabScreenProps<PlanStackParamList, "Plan">): ReactNode {
  const { today } = useCalendar();
  const [view, setView] = useState<(typeof VIEW_OPTIONS)[number]["value"]>("checklist");
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isCalendarShown = view === "calendar";
  const isCalendarMounted = useDeferredValue(useIdleCount(1)) > 0 || isCalendarShown;
  const selectedDate = pickedDate ?? today;
  const selectDate = useCallback(
    (date: LocalDate) => setPickedDate(date === today ? null : date),
    [today],
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <PlanHeader />
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={value => setView(value)}
          />
        </>
      }
      fab={<Fab label="Add to plan" onPress={() => setIsMenuVisible(true)} />}>
      <View style={styles.panes}>
        <Pane isShown={!isCalendarShown}>
          <ChecklistView />
        </Pane>
        <Pane isShown={isCalendarShown}>
          {isCalendarMounted && <CalendarView selectedDate={selectedDate} onSelect={selectDate} />}
        </Pane>
      </View>
      <MenuSheet
        isVisible={isMenuVisible}
        title="Add to your plan"
        onClose={() => setIsMenuVisible(false)}
        options={[
          {
            title: "New task",
            subtitle: "One thing to do",
            icon: "checkbox-outline",
            onPress: () =>
              navigation.navigate("TaskEditor", {
                defaults: { dueDate: isCalendarShown ? selectedDate : today },
              }),
          },
          {
            title: "New routine",
            subtitle: "Steps that come back on set days",
            icon: "repeat",
            onPress: () => navigation.navigate("RoutineEditor"),
          },
          {
            title: "Break down goal",
            subtitle: "Turn something big into weekly tasks",
            icon: "sparkles",
            tone: "insight",
            onPress: () => navigation.navigate("GoalBreakdown"),
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
});
