import { generateInsight } from "../api/generated";
import { putRows } from "../database/rows";
import { readSuggestedTaskId } from "../database/suggestedTask";
import type { Suggestion } from "../domain/insights";
import { buildTask } from "../domain/tasks";
import { throwIfAborted } from "../sync/throwIfAborted";
import { dataChanged } from "./events";
import { requestSync } from "./sync";
import { ensureTaskStored } from "./tasks";
import type { AppThunk } from "./types";

interface InsightRequest {
  /** False asks for the day's insight, which uses no refresh. */
  refresh: boolean;
  signal: AbortSignal;
  timeout: number;
}

/** Syncs, so that the server has every session, then requests an insight and stores it. */
export function fetchInsight({
  refresh,
  signal,
  timeout,
}: InsightRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services: { database } }) => {
    await dispatch(requestSync());
    throwIfAborted(signal);
    if (getState().outbox.activity === "failed") {
      throw new Error("The sync before generateInsight failed");
    }

    const { data } = await generateInsight({ client: api, body: { refresh }, signal, timeout });
    throwIfAborted(signal);
    putRows(database, "insights", [data]);
    dispatch(dataChanged(["insights"]));
  };
}

export function addSuggestedTask({ start, minutes }: Suggestion): AppThunk {
  return (dispatch, getState, { services: { database } }) => {
    const { today } = getState().device.calendar;
    const id = readSuggestedTaskId(database, today, start);
    if (!id) return;
    const schedule = { dueDate: today, scheduledTime: start, estimatedMinutes: minutes };
    const fields = { ...schedule, id, title: "Focus session", notifyAtTime: true };
    dispatch(ensureTaskStored(buildTask(fields, Date.now())));
  };
}
