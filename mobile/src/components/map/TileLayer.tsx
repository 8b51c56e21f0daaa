import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import { type Camera, getTileUrl, listTiles, type Size } from "../../domain/mapCamera";

interface TileLayerProps {
  camera: Camera;
  viewport: Size;
  /** Without it only the grid is drawn. */
  urlTemplate: string | undefined;
  onTileSettled(isLoaded: boolean): void;
}

const GRID_DIVISIONS = ["0%", "25%", "50%", "75%"] as const;

/** A grid lies under each tile, so that panning and zooming stay visible while it is missing. */
export function TileLayer({
  camera,
  viewport,
  urlTemplate,
  onTileSettled,
}: TileLayerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const lineColor = { backgroundColor: colors.divider };

  return listTiles(camera, viewport).map(tile => (
    <View key={tile.key} style={[styles.tile, tile.frame]}>
      {GRID_DIVISIONS.map(left => (
        <View key={left} style={[styles.verticalLine, lineColor, { left }]} />
      ))}
      {GRID_DIVISIONS.map(top => (
        <View key={top} style={[styles.horizontalLine, lineColor, { top }]} />
      ))}
      {urlTemplate && (
        <Image
          testID="map-tile"
          accessibilityLabel=""
          source={{ uri: getTileUrl(urlTemplate, tile) }}
          contentFit="fill"
          onLoad={() => onTileSettled(true)}
          onError={() => onTileSettled(false)}
          style={[StyleSheet.absoluteFill, isDark && styles.dimmed]}
        />
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  tile: { position: "absolute" },
  verticalLine: { position: "absolute", width: 1, height: "100%" },
  horizontalLine: { position: "absolute", width: "100%", height: 1 },
  dimmed: { opacity: 0.8 },
});
