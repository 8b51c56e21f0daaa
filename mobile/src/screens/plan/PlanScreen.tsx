import { useState, type ReactNode } from "react";

import { Fab } from "../../components/common/Fab";
import { Screen } from "../../components/common/Screen";
import { SegmentedControl } from "../../components/common/SegmentedControl";
import { CalendarView } from "../../components/plan/CalendarView";
import { ChecklistView } from "../../components/plan/ChecklistView";
import { MenuSheet } from "../../components/plan/MenuSheet";
import { PlanHeader } from "../../components/plan/PlanHeader";
import type { LocalDate } from "../../domain/dates";
import { useCalendar } from "../../hooks/useCalendar";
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
  const selectedDate = view === "calendar" && pickedDate ? pickedDate : today;

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <PlanHeader
            onOpenRoutines={() => navigation.navigate("Routines")}
            onOpenGoals={() => navigation.navigate("Goals")}
          />
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={value => setView(value)}
          />
        </>
      }
      fab={<Fab label="Add to plan" onPress={() => setIsMenuVisible(true)} />}>
      {view === "checklist" ? (
        <ChecklistView />
      ) : (
        <CalendarView
          selectedDate={selectedDate}
          onSelect={date => setPickedDate(date === today ? null : date)}
        />
      )}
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
              navigation.navigate("TaskEditor", { defaults: { dueDate: selectedDate } }),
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
