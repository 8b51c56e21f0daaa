import { isAnyOf } from "@reduxjs/toolkit";
import { notifyManager, type Query, QueryClient } from "@tanstack/react-query";

import type { Collection } from "../database/collections";
import { accountCleared, appStopped, dataChanged } from "./events";
import type { StartListening } from "./types";

declare module "@tanstack/react-query" {
  interface Register {
    /** `collections` are those whose changes make the query stale. */
    queryMeta: { collections: Collection[] };
  }
}

// The default is a timeout for each query, which spreads one write over several commits and frames.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(): QueryClient {
  // The default network mode would pause offline, where SQLite must answer and calls must fail.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export function addQueryListeners(startListening: StartListening): void {
  startListening({
    actionCreator: dataChanged,
    effect: ({ payload: collections }, { extra: { queryClient } }) => {
      const predicate = (query: Query): boolean =>
        collections.some(collection => query.meta?.collections.includes(collection));
      // An inactive query is removed, so that its screen never opens on stale rows.
      queryClient.removeQueries({ predicate, type: "inactive" });
      void queryClient.invalidateQueries({ predicate });
    },
  });

  startListening({
    matcher: isAnyOf(accountCleared, appStopped),
    effect: (_action, { extra }) => extra.queryClient.clear(),
  });
}
