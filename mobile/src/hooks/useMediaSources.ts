import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { getAuthHeaders } from "../api/client";
import { useServices } from "../contexts/ServicesContext";
import type { AlbumEntry } from "../domain/album";
import { getMediaFileName, getThumbnailFileName } from "../domain/albumMedia";

export interface FileSource {
  uri: string;
  headers?: Record<string, string>;
}

/** A source on the server is null until the token has been read from secure storage. */
interface MediaSources {
  thumbnail: FileSource | null;
  media: FileSource | null;
}

/** Prefers the copies on this phone, which also load offline. */
export function useMediaSources({ id, hasLocalThumbnail, upload }: AlbumEntry): MediaSources {
  const services = useServices();
  const { data: headers } = useQuery({
    queryKey: ["authHeaders"],
    queryFn: () => getAuthHeaders(services),
    staleTime: Infinity,
  });
  const mediaFileName = upload && getMediaFileName(upload);

  return useMemo(() => {
    const { config, files } = services;
    const getLocalSource = (fileName: string): FileSource => ({ uri: files.getFileUri(fileName) });
    const getServerSource = (route: string): FileSource | null =>
      headers ? { uri: `${config.apiBaseUrl}/v1/album-items/${id}/${route}`, headers } : null;
    return {
      thumbnail: hasLocalThumbnail
        ? getLocalSource(getThumbnailFileName(id))
        : getServerSource("thumbnail"),
      media: mediaFileName ? getLocalSource(mediaFileName) : getServerSource("media"),
    };
  }, [services, headers, id, hasLocalThumbnail, mediaFileName]);
}
