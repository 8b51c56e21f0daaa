import { isRefusal } from "../api/errors";
import { patchMe } from "../api/generated";
import { defineLocalValue } from "../database/localValue";
import type { SyncContext } from "./synchronize";
import { throwIfAborted } from "./throwIfAborted";

/** Compared instead of `User.timezone`, so that two phones in two zones do not take turns. */
export const reportedTimeZoneValue = defineLocalValue<string | null>("reportedTimeZone", null);

/** Tells the server when this phone's zone has changed. The user's row follows with the next pull. */
export async function reportTimeZone(context: SyncContext, timeZone: string): Promise<void> {
  const { api, database, signal } = context;
  if (reportedTimeZoneValue.read(database) === timeZone) return;

  try {
    await patchMe({ client: api, body: { timezone: timeZone }, signal });
  } catch (error) {
    // A zone that the server does not know must not hold up the sync that follows.
    if (isRefusal(error)) return;
    throw error;
  }
  throwIfAborted(signal);
  reportedTimeZoneValue.write(database, timeZone);
}
