import { addDays, getLocalDate, getLocalTime, type LocalDate } from "../../domain/dates";
import {
  formatCount,
  formatDate,
  formatDuration,
  formatTimestamp,
  type TimeSettings,
} from "../../domain/format";
import type { DateRange, StatsSegment } from "../../domain/stats";

export interface ChartBar {
  minutes: number;
  /** The bar's hour or day in full, for screen readers. */
  name: string;
  /** Shown over the bar while it is selected. */
  valueLabel: string;
  /** Absent where the axis has no room for a label. */
  axisLabel?: string;
}

export function formatPeriodTitle(
  segment: StatsSegment,
  { startDate, endDate }: DateRange,
  today: LocalDate,
): string {
  if (segment === "month") return formatDate(startDate, "MMMM YYYY");

  const lastDate = addDays(endDate, -1);
  const yearPattern = lastDate.slice(0, 4) < today.slice(0, 4) ? " YYYY" : "";
  if (segment === "day") {
    if (startDate === today) return "Today";
    if (endDate === today) return "Yesterday";
    return formatDate(startDate, `ddd D MMMM${yearPattern}`);
  }

  const isOneMonth = startDate.slice(0, 7) === lastDate.slice(0, 7);
  const [startPattern, lastPattern] = isOneMonth ? ["D", "D MMMM"] : ["D MMM", "D MMM"];
  return `${formatDate(startDate, startPattern)} – ${formatDate(lastDate, lastPattern + yearPattern)}`;
}

export function labelBar(
  segment: StatsSegment,
  { start, minutes }: { start: number; minutes: number },
  settings: TimeSettings,
): ChartBar {
  const value = `${minutes} min`;

  if (segment === "day") {
    const name = formatTimestamp(start, settings);
    const hour = Number(getLocalTime(start, settings.timeZone).slice(0, 2));
    const shortName = settings.uses24HourClock ? name : name.replace(":00", "");
    const axisLabel = hour % 6 === 3 ? shortName : undefined;
    return { minutes, name, valueLabel: `${shortName} · ${value}`, axisLabel };
  }

  const date = getLocalDate(start, settings.timeZone);
  const name = formatDate(date, "dddd D MMMM");
  if (segment === "week") return { minutes, name, valueLabel: value, axisLabel: name.charAt(0) };

  const dayOfMonth = formatDate(date, "D");
  const axisLabel = Number(dayOfMonth) % 7 === 1 ? dayOfMonth : undefined;
  return { minutes, name, valueLabel: `${formatDate(date, "ddd D")} · ${value}`, axisLabel };
}

/** The index of the first tallest bar, or null when every bar is empty. */
export function findPeakIndex(bars: ChartBar[]): number | null {
  const peakMinutes = Math.max(...bars.map(bar => bar.minutes));
  return peakMinutes > 0 ? bars.findIndex(bar => bar.minutes === peakMinutes) : null;
}

export function summarizeChart(segment: StatsSegment, bars: ChartBar[]): string {
  const peakBar = bars[findPeakIndex(bars) ?? -1];
  if (!peakBar) return `No focus time this ${segment}`;

  const activeCount = bars.filter(bar => bar.minutes > 0).length;
  const activeUnits = formatCount(activeCount, segment === "day" ? "hour" : "day");
  return `Focus in ${activeUnits} of this ${segment}. Most: ${peakBar.name}, ${formatDuration(peakBar.minutes)}`;
}
