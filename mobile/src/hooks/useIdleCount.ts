import { useEffect, useState } from "react";

/**
 * Counts from 0 to `maxCount`, by one each time the JavaScript thread is idle. It is for mounting
 * hidden content ahead of its use, in steps between which a tap can be handled.
 */
export function useIdleCount(maxCount: number): number {
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (count >= maxCount) return;
    const handle = requestIdleCallback(() => setCount(count + 1));
    return () => cancelIdleCallback(handle);
  }, [count, maxCount]);

  return count;
}
