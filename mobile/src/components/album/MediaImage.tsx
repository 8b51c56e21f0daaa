import { Image, type ImageProps } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import type { FileSource } from "../../hooks/useMediaSources";
import { useAppSelector } from "../../hooks/useStore";

interface MediaImageProps {
  /** The album item's id. */
  id: string;
  source: FileSource | null;
  contentFit: "cover" | "contain";
  /** Decodes at full resolution, which is too large for the memory cache. */
  isZoomable?: boolean;
  onLoadEnd?(result: { hasFailed: boolean }): void;
}

/** A file on the phone, which has no headers, needs no second copy in the disk cache. */
function getCachePolicy({ headers }: FileSource, isZoomable: boolean): ImageProps["cachePolicy"] {
  if (isZoomable) return headers ? "disk" : "none";
  return headers ? "memory-disk" : "memory";
}

/** Fills its parent, and is decorative. A failed load is repeated when the connection changes. */
export function MediaImage({
  id,
  source,
  contentFit,
  isZoomable = false,
  onLoadEnd,
}: MediaImageProps): ReactNode {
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
      allowDownscaling={!isZoomable}
      cachePolicy={getCachePolicy(source, isZoomable)}
      accessibilityLabel=""
      draggable={false}
      onLoad={() => endLoad(false)}
      onError={() => endLoad(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}
