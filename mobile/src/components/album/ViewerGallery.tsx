import { type ReactNode, useEffect, useRef, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import type { AlbumEntry } from "../../domain/album";
import { useAppSelector } from "../../hooks/useStore";
import { spacing } from "../../theme";
import { Notice } from "../common/Notice";
import { ViewerPage } from "./ViewerPage";

interface ViewerGalleryProps {
  /** Remount the gallery when their count changes, which resets its zoom and scroll position. */
  entries: AlbumEntry[];
  index: number;
  onIndexChange(index: number): void;
}

const MAX_SCALE = 3;

/** Swipes between entries, and zooms by pinch or double tap. */
export function ViewerGallery({ entries, index, onIndexChange }: ViewerGalleryProps): ReactNode {
  const isOnline = useAppSelector(state => state.device.isOnline);
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndexRef = useRef(index);
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const [failuresById, setFailuresById] = useState<Record<string, boolean>>({});
  const [retryCount, setRetryCount] = useState(0);

  // Follows the buttons. Setting the index after a swipe would cut the swipe's animation short.
  useEffect(() => {
    if (index !== galleryIndexRef.current) galleryRef.current?.setIndex(index);
  }, [index]);

  function reportIndex(galleryIndex: number): void {
    galleryIndexRef.current = galleryIndex;
    onIndexChange(galleryIndex);
  }

  function retryLoading(): void {
    setFailuresById({});
    setRetryCount(retryCount + 1);
  }

  return (
    <View style={styles.container} onLayout={event => setSize(event.nativeEvent.layout)}>
      {size && (
        <Gallery
          ref={galleryRef}
          data={entries}
          initialIndex={index}
          keyExtractor={entry => entry.id}
          windowSize={3}
          gap={spacing.lg}
          maxScale={MAX_SCALE}
          tapOnEdgeToItem={false}
          onIndexChange={reportIndex}
          renderItem={(entry, pageIndex) => (
            <ViewerPage
              key={retryCount}
              entry={entry}
              size={size}
              isActive={pageIndex === index}
              onLoadEnd={({ hasFailed }) =>
                setFailuresById(failures => ({ ...failures, [entry.id]: hasFailed }))
              }
            />
          )}
        />
      )}
      {failuresById[entries[index]?.id ?? ""] && (
        <View style={styles.notice}>
          <Notice
            icon={isOnline ? "image-outline" : "cloud-offline-outline"}
            tone="surface"
            title={isOnline ? "The full photo didn't load" : "You're offline"}
            message={isOnline ? undefined : "The full photo loads when you're back online."}
            action={isOnline ? { label: "Try again", onPress: retryLoading } : undefined}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
  notice: { position: "absolute", left: spacing.page, right: spacing.page, bottom: spacing.sm },
});
