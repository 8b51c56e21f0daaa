import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useEffect, useRef } from "react";

import type { VideoPlayerProps } from "../../../src/services/nativeViews";
import { fetchBlob } from "./fetchBlob";

/** A video element cannot send headers, so the whole file is fetched first. */
export function WebVideoPlayer({ uri, headers, isActive }: VideoPlayerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const { data: objectUrl } = useQuery({
    queryKey: ["previewVideo", uri, headers],
    queryFn: async () => URL.createObjectURL(await fetchBlob(uri, headers)),
    staleTime: Infinity,
  });

  useEffect(() => {
    if (!isActive) videoRef.current?.pause();
  }, [isActive]);

  return (
    <video
      ref={videoRef}
      src={objectUrl}
      autoPlay={isActive}
      controls
      playsInline
      style={videoStyle}
    />
  );
}

const videoStyle = { flex: 1, width: "100%", minHeight: 0 };
