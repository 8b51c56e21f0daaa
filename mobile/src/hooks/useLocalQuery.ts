import { type QueryKey, useQuery } from "@tanstack/react-query";

import { useServices } from "../contexts/ServicesContext";
import type { Collection } from "../database/collections";
import type { Database } from "../services/database";

/**
 * Reads SQLite during the first render, so there is no loading state, and again whenever one of
 * `collections` changes. `queryKey` must hold every value that `readData` depends on.
 */
export function useLocalQuery<Data extends NonNullable<unknown> | null>(
  queryKey: QueryKey,
  collections: Collection[],
  readData: (database: Database) => Data,
): Data {
  const { database } = useServices();
  const query = useQuery({
    queryKey,
    meta: { collections },
    queryFn: () => readData(database),
    initialData: () => readData(database),
    staleTime: Infinity,
    throwOnError: true,
  });
  return query.data as Data;
}
