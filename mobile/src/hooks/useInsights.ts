import { useEffect, useEffectEvent } from "react";

import type { Insight } from "../api/generated";
import { readRecentInsight, readSessionHistory } from "../database/insights";
import { getLocalDate, type LocalDate } from "../domain/dates";
import {
  calculateFindings,
  type Findings,
  MAX_REFRESHES_PER_DAY,
  type SessionHistory,
} from "../domain/insights";
import { fetchInsight } from "../store/insights";
import { type AiFailure, useAiRequest } from "./useAiRequest";
import { useCalendar } from "./useCalendar";
import { useLocalQuery } from "./useLocalQuery";
import { useAppDispatch, useAppSelector } from "./useStore";

export interface Insights {
  history: SessionHistory;
  /** From `aiInsight`, or else calculated on the phone. Null with too few completed sessions. */
  findings: Findings | null;
  aiInsight: (Insight & { date: LocalDate; isFromToday: boolean }) | null;
}

/** Reads what the phone has, without a request. */
export function useInsights(): Insights {
  const { today, timeZone } = useCalendar();
  const queryKey = ["insights", today, timeZone];
  return useLocalQuery(queryKey, ["focusSessions", "insights"], database => {
    const history = readSessionHistory(database, today, timeZone);
    const localFindings = calculateFindings(history);
    const insight = localFindings && readRecentInsight(database, today, timeZone);
    if (!insight) return { history, findings: localFindings, aiInsight: null };

    const date = getLocalDate(Date.parse(insight.createdAt), timeZone);
    return {
      history,
      findings: insight,
      aiInsight: { ...insight, date, isFromToday: date >= today },
    };
  });
}

export interface InsightRefresh {
  remainingCount: number;
  isPending: boolean;
  failure: AiFailure | null;
  refreshInsight(): void;
  cancelRequest(): void;
}

/** Requests the day's first insight on its own, and again when the phone comes back online. */
export function useInsightRefresh({ findings, aiInsight }: Insights): InsightRefresh {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const request = useAiRequest((refresh: boolean, { signal, timeout }) =>
    dispatch(fetchInsight({ refresh, signal, timeout })),
  );
  const todayInsight = aiInsight?.isFromToday ? aiInsight : null;
  const isInsightMissing = findings !== null && todayInsight === null;

  const requestFirstInsight = useEffectEvent(() => void request.sendRequest(false));
  useEffect(() => {
    if (isInsightMissing) requestFirstInsight();
  }, [isInsightMissing, isOnline]);

  return {
    remainingCount: Math.max(0, MAX_REFRESHES_PER_DAY - (todayInsight?.refreshesToday ?? 0)),
    isPending: request.isPending,
    failure: request.failure,
    refreshInsight: () => void request.sendRequest(todayInsight !== null),
    cancelRequest: request.cancelRequest,
  };
}
