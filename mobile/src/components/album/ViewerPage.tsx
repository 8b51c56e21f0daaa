import type { ReactNode } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";

import type { AlbumEntry } from "../../domain/album";
import { useMediaSources } from "../../hooks/useMediaSources";
import { Icon } from "../common/Icon";
import { MediaImage } from "./MediaImage";
import { KIND_ICONS } from "./mediaTexts";

interface ViewerPageProps {
  entry: AlbumEntry;
  size: Pick<LayoutRectangle, "width" | "height">;
  /** Only the active page loads its full photo, which takes tens of megabytes once decoded. */
  isActive: boolean;
  onLoadEnd(result: { hasFailed: boolean }): void;
}

/** The thumbnail shows at once, and stays when the full photo cannot be loaded. */
export function ViewerPage({ entry, size, isActive, onLoadEnd }: ViewerPageProps): ReactNode {
  const { thumbnail, media } = useMediaSources(entry);

  return (
    <View aria-hidden style={[styles.page, { width: size.width, height: size.height }]}>
      <Icon name={KIND_ICONS[entry.kind]} size={56} color="divider" />
      <MediaImage id={entry.id} source={thumbnail} contentFit="contain" />
      {isActive && entry.kind === "photo" && (
        <MediaImage
          id={entry.id}
          source={media}
          contentFit="contain"
          isZoomable
          onLoadEnd={onLoadEnd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: "center", justifyContent: "center" },
});
