import type { ReactNode } from "react";

import type { QueuedUpload } from "../../domain/albumMedia";
import { formatCount } from "../../domain/format";
import { useQueuedUploads } from "../../hooks/useAlbum";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { mediaSyncRequested } from "../../store/events";
import { Notice } from "../common/Notice";

/** Explains why uploads are not moving, in whichever month they are. Otherwise renders nothing. */
export function UploadNotice({ onReview }: { onReview(upload: QueuedUpload): void }): ReactNode {
  const dispatch = useAppDispatch();
  const uploads = useQueuedUploads();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const hasFailed = useAppSelector(state => state.media.hasFailed);
  const refusedUploads = uploads.filter(upload => upload.refusalCode !== null);
  const [firstRefused] = refusedUploads;

  if (firstRefused) {
    return (
      <Notice
        icon="alert-circle"
        title={`${formatCount(refusedUploads.length, "upload")} didn't go through`}
        action={{ label: "See why", onPress: () => onReview(firstRefused) }}
      />
    );
  }
  if (uploads.length === 0 || (isOnline && !hasFailed)) return null;

  const title = `${formatCount(uploads.length, "upload")} waiting`;
  return isOnline ? (
    <Notice
      icon="cloud-upload"
      title={title}
      message="We can't reach your account, and we keep trying."
      action={{ label: "Try now", onPress: () => dispatch(mediaSyncRequested()) }}
    />
  ) : (
    <Notice
      icon="cloud-offline-outline"
      tone="muted"
      title={title}
      message="Safe on this phone until you're back online."
    />
  );
}
