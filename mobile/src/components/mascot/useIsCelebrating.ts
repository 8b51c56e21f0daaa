import { useEffect, useState } from "react";

import { CELEBRATION_DURATION_MS } from "../../services/mascotStateMachine";

/** True for the length of a celebration after each increase of `celebrationCount`. */
export function useIsCelebrating(celebrationCount: number, celebratesOnMount: boolean): boolean {
  const [previousCount, setPreviousCount] = useState(celebrationCount);
  const [isCelebrating, setIsCelebrating] = useState(celebratesOnMount);

  if (celebrationCount !== previousCount) {
    setPreviousCount(celebrationCount);
    setIsCelebrating(celebrationCount > previousCount);
  }

  useEffect(() => {
    if (!isCelebrating) return;
    const timeoutId = setTimeout(() => setIsCelebrating(false), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isCelebrating, celebrationCount]);

  return isCelebrating;
}
