/** Dates relative to today, in the process's time zone. */
export interface SampleCalendar {
  now: string;
  getDate(dayOffset: number): string;
  getWeekday(dayOffset: number): number;
  /** The instant of the local "HH:mm" on that day, plus `extraMinutes`. */
  getInstant(dayOffset: number, time: string, extraMinutes?: number): string;
}

export function createSampleCalendar(now: Date): SampleCalendar {
  const [year, month, day] = [now.getFullYear(), now.getMonth(), now.getDate()];
  return {
    now: now.toISOString(),
    getDate: dayOffset =>
      new Date(Date.UTC(year, month, day + dayOffset)).toISOString().slice(0, 10),
    getWeekday: dayOffset => new Date(year, month, day + dayOffset).getDay(),
    getInstant(dayOffset, time, extraMinutes = 0) {
      const [hour = 0, minute = 0] = time.split(":").map(Number);
      return new Date(year, month, day + dayOffset, hour, minute + extraMinutes).toISOString();
    },
  };
}

/** A seeded generator of numbers in [0, 1), so that the sample data is repeatable. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
