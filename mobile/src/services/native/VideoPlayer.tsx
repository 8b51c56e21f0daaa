import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";

import type { VideoPlayerProps } from "../nativeViews";

export function VideoPlayer({ uri, headers, isActive }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer({ uri, headers });

  useEffect(() => {
    if (isActive) player.play();
    else player.pause();
  }, [isActive, player]);

  // Android's default SurfaceView ignores the clipping and transforms of a swiped page.
  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { flex: 1, alignSelf: "stretch" },
});
