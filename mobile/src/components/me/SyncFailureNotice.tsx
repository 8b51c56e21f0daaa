import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { requestSync, selectSyncStatus } from "../../store/sync";
import { Notice } from "../common/Notice";

export function SyncFailureNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => selectSyncStatus(state) === "failed");
  const retry = useMutation({ mutationFn: () => dispatch(requestSync()) });

  if (!hasFailed) return null;
  return (
    <Notice
      icon="cloud-upload"
      title="We can't reach your account"
      message="Your changes are safe on this phone, and we keep trying."
      action={{ label: retry.isPending ? "Trying…" : "Try now", onPress: () => retry.mutate() }}
    />
  );
}
