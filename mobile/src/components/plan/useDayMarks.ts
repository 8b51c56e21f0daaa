import { type DayCounts, readDayCounts } from "../../database/tasks";
import { addMonths, type LocalDate } from "../../domain/dates";
import { formatCount } from "../../domain/format";
import { useCalendar } from "../../hooks/useCalendar";
import { useLocalQuery } from "../../hooks/useLocalQuery";
import type { ColorName } from "../../theme";
import type { DayMarks } from "../common/MonthCalendar";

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

/** `month` is the month's first day. A day's marks keep their identity until they change. */
export function useDayMarks(month: LocalDate): Record<LocalDate, DayMarks> {
  const { today } = useCalendar();
  return useLocalQuery(["dayMarks", month, today], ["tasks", "routines"], database => {
    const countsByDate = readDayCounts(database, month, addMonths(month, 1), today);
    return Object.fromEntries(
      Object.entries(countsByDate).map(([date, counts]) => [date, toDayMarks(counts)]),
    );
  });
}
