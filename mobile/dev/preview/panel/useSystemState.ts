import { useSyncExternalStore } from "react";

import type { SystemState } from "../../fakes/systemState";
import type { PreviewControls } from "../controls";

export function useSystemState({ fakes: { systemStore } }: PreviewControls): SystemState {
  return useSyncExternalStore(systemStore.subscribe, systemStore.getState);
}
