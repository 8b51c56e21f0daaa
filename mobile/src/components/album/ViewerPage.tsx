import type { ReactNode } from "react";
import { type LayoutRectangle, View } from "react-native";

import type { AlbumEntry } from "../../domain/album";
import { useMediaSources } from "../../hooks/useMediaSources";
import { MediaImage } from "./MediaImage";

interface ViewerPageProps {
  entry: AlbumEntry;
  size: Pick<LayoutRectangle, "width" | "height">;
  onLoadEnd(result: { hasFailed: boolean }): void;
}

/** The thumbnail shows at once, and stays when the full photo cannot be loaded. */
export function ViewerPage({ entry, size, onLoadEnd }: ViewerPageProps): ReactNode {
  const { thumbnail, media } = useMediaSources(entry);

  return (
    <View aria-hidden style={{ width: size.width, height: size.height }}>
      <MediaImage id={entry.id} source={thumbnail} contentFit="contain" />
      {entry.kind === "photo" && (
        <MediaImage id={entry.id} source={media} contentFit="contain" onLoadEnd={onLoadEnd} />
      )}
    </View>
  );
}
