import { generateInsight } from "../api/generated";
import { putRows } from "../database/rows";
import { throwIfAborted } from "../sync/synchronize";
import { dataChanged } from "./events";
import { requestSync } from "./sync";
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
