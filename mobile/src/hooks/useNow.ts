import { useEffect, useState } from "react";

import { SECOND_MS } from "../domain/dates";

/** Epoch milliseconds. It re-renders its caller each second, so use it in a small component. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(interval);
  }, []);

  return now;
}
