import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";

import { ErrorState } from "./ErrorState";
import { Screen } from "./Screen";

/** Replaces a tab or the navigator after a render error. It reads no data, which may be what failed. */
export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Your timer and everything you saved are safe."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
