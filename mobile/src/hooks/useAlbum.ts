import {
  countTaskEntries,
  readAlbumEntries,
  readAlbumYear,
  readHistoryTimes,
} from "../database/album";
import { readQueuedUploads } from "../database/mediaQueue";
import {
  type AlbumBounds,
  type AlbumEntry,
  type AlbumMonth,
  getMonthRange,
  getYearStart,
} from "../domain/album";
import type { QueuedUpload } from "../domain/albumMedia";
import { getLocalDate, getMonthStart, type LocalDate } from "../domain/dates";
import { useCalendar } from "./useCalendar";
import { useLocalQuery } from "./useLocalQuery";
import { useAppSelector } from "./useStore";

/** The entries of the month that contains `date`, newest first. */
export function useAlbumEntries(date: LocalDate, limit?: number): AlbumEntry[] {
  const range = getMonthRange(date, useCalendar().timeZone);
  return useLocalQuery(["albumEntries", range, limit], ["albumItems", "tasks"], database =>
    readAlbumEntries(database, range, limit),
  );
}

export function useAlbumYear(date: LocalDate): AlbumMonth[] {
  const { timeZone } = useCalendar();
  const queryKey = ["albumYear", getYearStart(date), timeZone];
  return useLocalQuery(queryKey, ["albumItems", "focusSessions"], database =>
    readAlbumYear(database, date, timeZone),
  );
}

/** Spans every entry, the first focus session and the current month. */
export function useAlbumBounds(): AlbumBounds {
  const { today, timeZone } = useCalendar();
  const times = useLocalQuery(["historyTimes"], ["albumItems", "focusSessions"], readHistoryTimes);
  const dates = [today, ...times.map(time => getLocalDate(time, timeZone))].sort();
  return {
    firstMonth: getMonthStart(dates[0] ?? today),
    lastMonth: getMonthStart(dates.at(-1) ?? today),
  };
}

export function useQueuedUploads(): QueuedUpload[] {
  return useLocalQuery(["queuedUploads"], ["albumItems"], readQueuedUploads);
}

/** From 0 to 1 while the item is being uploaded, otherwise null. */
export function useUploadProgress(id: string): number | null {
  return useAppSelector(({ media: { activeUpload } }) =>
    activeUpload?.id === id ? activeUpload.progress : null,
  );
}

export function useTaskEntryCount(taskId: string): number {
  return useLocalQuery(["taskEntryCount", taskId], ["albumItems"], database =>
    countTaskEntries(database, taskId),
  );
}
