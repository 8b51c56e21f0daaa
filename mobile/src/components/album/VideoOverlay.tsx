import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import type { AlbumEntry } from "../../domain/album";
import { useMediaSources } from "../../hooks/useMediaSources";
import { useAppSelector } from "../../hooks/useStore";
import { radius, spacing } from "../../theme";
import { Icon } from "../common/Icon";
import { Notice } from "../common/Notice";
import { SpringPressable } from "../common/SpringPressable";

/**
 * Covers the gallery, whose gestures would take the touches of the player's controls. A video
 * starts only on request, so that swiping makes no sound and uses no data.
 */
export function VideoOverlay({ entry }: { entry: AlbumEntry }): ReactNode {
  const { colors } = useTheme();
  const { VideoPlayer } = useServices().views;
  const { isOnline, isInForeground } = useAppSelector(state => state.device);
  const { media } = useMediaSources(entry);
  const [isStarted, setIsStarted] = useState(false);

  if (isStarted && media) {
    return (
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
        <VideoPlayer {...media} isActive={isInForeground} />
      </View>
    );
  }
  if (!isOnline && !entry.upload) {
    return (
      <View style={styles.notice}>
        <Notice
          icon="cloud-offline-outline"
          tone="surface"
          title="You're offline"
          message="This video plays when you're back online."
        />
      </View>
    );
  }
  return (
    <View style={styles.center}>
      <SpringPressable
        aria-label="Play video"
        pressedScale={0.9}
        onPress={() => setIsStarted(true)}
        style={[styles.playButton, { backgroundColor: colors.scrim }]}>
        <Icon name="play" size={34} />
      </SpringPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { position: "absolute", left: spacing.page, right: spacing.page, bottom: spacing.sm },
  center: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  // The padding moves the triangle to the circle's optical center.
  playButton: {
    width: 76,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    paddingLeft: spacing.xs,
    borderRadius: radius.full,
  },
});
