import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useIdleCount } from "./useIdleCount";

/** Enough batches to fill a screen and the list's draw distance. */
const BATCH_COUNT = 9;

/**
 * FlashList mounts a screen of rows without yielding. A list that mounts in a hidden tab therefore
 * gets one more batch of `items` in each idle period, and in the end `items` itself.
 */
export function useIdleSlice<Item>(items: Item[], batchSize: number): Item[] {
  const navigation = useNavigation();
  const [stepCount] = useState(() => (navigation.isFocused() ? 0 : BATCH_COUNT));
  const idleCount = useIdleCount(stepCount);
  return idleCount < stepCount ? items.slice(0, (idleCount + 1) * batchSize) : items;
}
