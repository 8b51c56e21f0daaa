import { useNavigation } from "@react-navigation/native";
import { memo, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { getWeekStart, type LocalDate } from "../../domain/dates";
import { formatDate, formatRelativeDate } from "../../domain/format";
import type { TaskItem } from "../../domain/tasks";
import { useCalendar } from "../../hooks/useCalendar";
import { useTaskActions } from "../../hooks/useTaskActions";
import { useChecklist } from "../../hooks/useTasks";
import { spacing } from "../../theme";
import { Button } from "../common/Button";
import { EmptyPicture } from "../common/EmptyPicture";
import { EmptyState } from "../common/EmptyState";
import { FAB_CLEARANCE } from "../common/Fab";
import { MascotBubble } from "../common/MascotBubble";
import { RowGroup } from "../common/RowGroup";
import { SectionHeader } from "../common/SectionHeader";
import { AddRow } from "./AddRow";
import { EarlierToggle } from "./EarlierToggle";
import { TaskList, type TaskSection } from "./TaskList";
import { TaskProgress } from "./TaskProgress";

const PAGE_SIZE = 30;
const SHORT_DATE_PATTERN = "ddd D MMM";

function groupByDate(items: TaskItem[], today: LocalDate): TaskSection[] {
  const dates = [...new Set(items.map(item => item.task.dueDate))];
  return dates.map(date => ({
    key: date,
    header: <SectionHeader title={formatRelativeDate(date, today)} />,
    items: items.filter(item => item.task.dueDate === date),
  }));
}

export const ChecklistView = memo(function ChecklistView(): ReactNode {
  const navigation = useNavigation();
  const { moveTasks } = useTaskActions();
  const { today } = useCalendar();
  const [earlierLimit, setEarlierLimit] = useState(0);
  const [upcomingLimit, setUpcomingLimit] = useState(PAGE_SIZE);
  const checklist = useChecklist({ earlierLimit, upcomingLimit });
  const { todayItems, weekItems, earlierItems, earlierCount } = checklist;
  const addTask = (): void => navigation.navigate("TaskEditor");

  if (checklist.isFirstUse) {
    return (
      <ScrollView contentContainerStyle={styles.firstUse}>
        <EmptyState
          title="Nothing planned yet"
          message="One small step is enough for today."
          picture={<EmptyPicture icons={["calendar", "checkmark-circle"]} />}
          action={{ label: "Add a task", onPress: addTask }}
        />
      </ScrollView>
    );
  }

  function renderTodayFooter(): ReactNode {
    if (todayItems.length === 0) {
      return (
        <RowGroup>
          <AddRow title="Add a task for today" onPress={addTask} />
        </RowGroup>
      );
    }
    if (todayItems.some(item => !item.task.done)) return null;
    return (
      <MascotBubble
        mood="celebrate"
        title="All done for today"
        message="You did what you planned. Rest counts too."
      />
    );
  }

  function renderEarlierFooter(): ReactNode {
    if (earlierItems.length > 0 && checklist.hasMoreEarlier) {
      const showMore = (): void => setEarlierLimit(earlierLimit + PAGE_SIZE);
      return <Button label="Show more" variant="text" onPress={showMore} />;
    }
    if (earlierItems.length < 2) return null;
    const tasks = earlierItems.map(item => item.task);
    return (
      <Button label="Move all to today" variant="text" onPress={() => moveTasks(tasks, today)} />
    );
  }

  const sections: TaskSection[] = [
    {
      key: "today",
      header: (
        <SectionHeader
          title="Today"
          detail={formatDate(today, SHORT_DATE_PATTERN)}
          trailing={<TaskProgress label="Today's progress" items={todayItems} />}
        />
      ),
      items: todayItems,
      footer: renderTodayFooter(),
    },
    {
      key: "week",
      header: weekItems.length > 0 && (
        <SectionHeader
          title="This week"
          detail={`from ${formatDate(getWeekStart(today), SHORT_DATE_PATTERN)}`}
        />
      ),
      items: weekItems,
    },
    {
      key: "earlier",
      header: earlierCount > 0 && (
        <EarlierToggle
          count={earlierCount}
          isExpanded={earlierLimit > 0}
          onPress={() => setEarlierLimit(earlierLimit > 0 ? 0 : PAGE_SIZE)}
        />
      ),
      items: earlierItems,
      variant: "earlier",
      footer: renderEarlierFooter(),
    },
    ...groupByDate(checklist.upcomingItems, today),
  ];

  function loadUpcomingPage(): void {
    if (checklist.hasMoreUpcoming) setUpcomingLimit(upcomingLimit + PAGE_SIZE);
  }

  return <TaskList sections={sections} onEndReached={loadUpcomingPage} />;
});

const styles = StyleSheet.create({
  firstUse: { flexGrow: 1, paddingBottom: FAB_CLEARANCE - spacing.xxl },
});
