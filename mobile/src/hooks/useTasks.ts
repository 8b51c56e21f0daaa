import type { Task } from "../api/generated";
import { getRow } from "../database/rows";
import {
  type Checklist,
  type ChecklistLimits,
  readChecklist,
  readCurrentItems,
  readDayItems,
} from "../database/tasks";
import type { LocalDate } from "../domain/dates";
import type { TaskItem } from "../domain/tasks";
import { useCalendar } from "./useCalendar";
import { useLocalQuery } from "./useLocalQuery";

export function useChecklist(limits: ChecklistLimits): Checklist {
  const { today } = useCalendar();
  return useLocalQuery(["checklist", today, limits], ["tasks", "goals", "routines"], database =>
    readChecklist(database, today, limits),
  );
}

export function useCurrentItems(): ReturnType<typeof readCurrentItems> {
  const { today } = useCalendar();
  return useLocalQuery(["currentItems", today], ["tasks", "goals", "routines"], database =>
    readCurrentItems(database, today),
  );
}

export function useDayItems(date: LocalDate): TaskItem[] {
  return useLocalQuery(["dayItems", date], ["tasks", "goals", "routines"], database =>
    readDayItems(database, date),
  );
}

export function useTask(id: string | null | undefined): Task | null {
  return useLocalQuery(["task", id], ["tasks"], database =>
    id ? getRow(database, "tasks", id) : null,
  );
}
