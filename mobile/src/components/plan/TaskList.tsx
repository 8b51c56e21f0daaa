import { FlashList } from "@shopify/flash-list";
import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { useTheme } from "../../contexts/ThemeContext";
import type { TaskItem } from "../../domain/tasks";
import { useIdleSlice } from "../../hooks/useIdleSlice";
import { radius, sizes, spacing } from "../../theme";
import { FAB_CLEARANCE } from "../common/Fab";
import type { TaskRowVariant } from "./taskCaption";
import { TaskRow, type TaskRowProps } from "./TaskRow";
import { useTaskMenu } from "./useTaskMenu";

/** A card of task rows, with anything above and under it. */
export interface TaskSection {
  key: string;
  header?: ReactNode;
  items: TaskItem[];
  variant?: TaskRowVariant;
  footer?: ReactNode;
}

interface TaskListProps {
  sections: TaskSection[];
  onEndReached?(): void;
}

interface TaskCellProps extends TaskRowProps {
  isFirst: boolean;
  isLast: boolean;
}

type Entry = { key: string } & (
  { type: "node"; node: ReactNode } | { type: "task"; cell: Omit<TaskCellProps, "onOpenMenu"> }
);

function listEntries({ key, header, items, variant = "day", footer }: TaskSection): Entry[] {
  const entries: Entry[] = items.map((item, index) => ({
    type: "task",
    key: item.task.id,
    cell: { item, variant, isFirst: index === 0, isLast: index === items.length - 1 },
  }));
  if (header) entries.unshift({ type: "node", key: `${key}-header`, node: header });
  if (footer) entries.push({ type: "node", key: `${key}-footer`, node: footer });
  return entries;
}

const TaskCell = memo(function TaskCell({
  isFirst,
  isLast,
  ...rowProps
}: TaskCellProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.task,
        { backgroundColor: colors.surface },
        isFirst && styles.firstTask,
        isLast && styles.lastTask,
      ]}>
      {!isFirst && <Divider bold style={styles.divider} />}
      {/* The key keeps a recycled cell from animating to the next task's state. */}
      <TaskRow key={rowProps.item.task.id} {...rowProps} />
    </View>
  );
});

/** Scrolls itself, so its `Screen` must not. */
export function TaskList({ sections, onEndReached }: TaskListProps): ReactNode {
  const { taskMenu, openTaskMenu } = useTaskMenu();
  const allEntries = sections.flatMap(listEntries);
  const entries = useIdleSlice(allEntries, 2);

  function renderEntry(entry: Entry): ReactElement {
    if (entry.type === "node")
      return (
        <View key={entry.key} style={styles.node}>
          {entry.node}
        </View>
      );
    return <TaskCell {...entry.cell} onOpenMenu={openTaskMenu} />;
  }

  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        renderItem={({ item }) => renderEntry(item)}
        drawDistance={sizes.listDrawDistance}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        onEndReached={entries === allEntries ? onEndReached : undefined}
        contentContainerStyle={styles.content}
      />
      {taskMenu}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FAB_CLEARANCE },
  node: { gap: spacing.md, paddingBottom: spacing.md },
  task: { overflow: "hidden" },
  firstTask: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastTask: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { marginHorizontal: spacing.lg },
});
