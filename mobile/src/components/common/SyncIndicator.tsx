import { useEffect, useState, type ReactNode } from "react";

import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { requestSync, selectSyncStatus } from "../../store/sync";
import { Chip } from "./Chip";
import { IconButton } from "./IconButton";

const SLOW_SYNC_MS = 2000;

const INDICATORS = {
  offline: {
    icon: "cloud-offline-outline",
    label: "You're offline",
    explanation: "You're offline. Your changes are safe on this phone and will sync later.",
  },
  failed: {
    icon: "cloud-upload-outline",
    label: "Not synced yet",
    explanation: "We can't reach your account right now. Your changes are safe on this phone.",
  },
  syncing: { icon: "sync-outline", label: "Syncing", explanation: "Syncing with your account…" },
} as const;

function useIsSyncSlow(isSyncing: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isSyncing) return;
    const timeout = setTimeout(() => setIsSlow(true), SLOW_SYNC_MS);
    return () => {
      clearTimeout(timeout);
      setIsSlow(false);
    };
  }, [isSyncing]);

  return isSlow;
}

/** For a header. Renders nothing while sync keeps up. `isCompact` shows only the icon. */
export function SyncIndicator({ isCompact = false }: { isCompact?: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const status = useAppSelector(selectSyncStatus);
  const isSyncSlow = useIsSyncSlow(status === "syncing");

  if (status === "synced" || (status === "syncing" && !isSyncSlow)) return null;
  const { icon, label, explanation } = INDICATORS[status];

  function explainStatus(): void {
    const retry = { label: "Retry", onPress: () => void dispatch(requestSync()) };
    showSnackbar({ text: explanation, action: status === "failed" ? retry : undefined });
  }

  return isCompact ? (
    <IconButton icon={icon} label={label} variant="secondary" isCompact onPress={explainStatus} />
  ) : (
    <Chip icon={icon} label={label} tone="muted" onPress={explainStatus} />
  );
}
