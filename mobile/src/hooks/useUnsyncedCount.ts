import { countUnsyncedMedia } from "../database/mediaQueue";
import { useLocalQuery } from "./useLocalQuery";
import { useAppSelector } from "./useStore";

/** How many changes and album uploads exist on this phone only. */
export function useUnsyncedCount(): number {
  const changeCount = useAppSelector(state => state.outbox.entries.length);
  return changeCount + useLocalQuery(["unsyncedMediaCount"], ["albumItems"], countUnsyncedMedia);
}
