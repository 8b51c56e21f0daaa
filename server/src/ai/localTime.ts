export interface LocalTime {
  /** YYYY-MM-DD. */
  date: string;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

/**
 * Returns a function that converts an instant to the wall clock of `timeZone`. It uses `Intl`,
 * which also validates `User.timezone`; PostgreSQL knows a different set of zone names.
 */
export function createLocalTimeConverter(timeZone: string): (instant: Date) => LocalTime {
  const format = new Intl.DateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  });
  return instant => {
    const parts = Object.fromEntries(
      format.formatToParts(instant).map(part => [part.type, part.value]),
    );
    const date = `${parts.year}-${parts.month}-${parts.day}`;
    return {
      date,
      weekday: new Date(`${date}T00:00:00Z`).getUTCDay(),
      hour: Number(parts.hour),
      minute: Number(parts.minute),
    };
  };
}

export function formatTime(hour: number, minute: number): string {
  return `${String(hour).padStart(2, "0")}:${String(minute).padStart(2, "0")}`;
}
