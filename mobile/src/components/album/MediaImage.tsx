import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import type { FileSource } from "../../hooks/useMediaSources";
import { useAppSelector } from "../../hooks/useStore";

interface MediaImageProps {
  /** The album item's id. */
  id: string;
  source: FileSource | null;
  contentFit: "cover" | "contain";
  onLoadEnd?(result: { hasFailed: boolean }): void;
}

/** Fills its parent, and is decorative. A failed load is repeated when the connection changes. */
export function MediaImage({ id, source, contentFit, onLoadEnd }: MediaImageProps): ReactNode {
  const isOnline = useAppSelector(state => state.device.isOnline);
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);
  const attempt = `${source?.uri} ${isOnline}`;

  function endLoad(hasFailed: boolean): void {
    setFailedAttempt(hasFailed ? attempt : null);
    onLoadEnd?.({ hasFailed });
  }

  if (!source || failedAttempt === attempt) return null;
  return (
    <Image
      testID="media-image"
      source={source}
      recyclingKey={id}
      contentFit={contentFit}
      // A file on the phone needs no second copy in the disk cache.
      cachePolicy={source.headers ? "memory-disk" : "memory"}
      accessibilityLabel=""
      draggable={false}
      onLoad={() => endLoad(false)}
      onError={() => endLoad(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}
