import { useState, type Dispatch, type ReactNode, type SetStateAction } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import {
  type Camera,
  type Coordinates,
  getCoordinatesAt,
  type Offset,
  panCamera,
  type Size,
  ZOOM_RANGE,
  zoomCamera,
} from "../../domain/mapCamera";
import { useAppSelector } from "../../hooks/useStore";
import { lightTheme, radius, spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { PinMarker } from "./PinMarker";
import { TileLayer } from "./TileLayer";

interface TileMapProps {
  camera: Camera;
  onCameraChange: Dispatch<SetStateAction<Camera>>;
  pin: Coordinates | null;
  radiusM: number;
  onPress(coordinates: Coordinates): void;
  /** A control for the bottom right corner. */
  action: ReactNode;
}

export const MAP_HEIGHT = 220;

/** Below a scroll view's threshold, so that a drag on the map moves the map and not the page. */
const PAN_ACTIVATION_DISTANCE = 5;
const CENTER: Offset = { x: 0, y: 0 };

export function TileMap({
  camera,
  onCameraChange,
  pin,
  radiusM,
  onPress,
  action,
}: TileMapProps): ReactNode {
  const { colors } = useTheme();
  const { mapTiles } = useServices().config;
  const isOnline = useAppSelector(state => state.device.isOnline);
  const [viewport, setViewport] = useState<Size>({ width: 0, height: MAP_HEIGHT });
  const [hasLastTileLoaded, setHasLastTileLoaded] = useState(true);
  const hasTiles = mapTiles !== null && hasLastTileLoaded;
  // Tiles are light in both themes.
  const markerColors = hasTiles ? lightTheme.colors : colors;

  function getOffset(x: number, y: number): Offset {
    return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  }

  function zoomBy(zoomChange: number, focus: Offset = CENTER): void {
    onCameraChange(current => zoomCamera(current, zoomChange, focus));
  }

  const pan = Gesture.Pan()
    .withTestId("map-pan")
    .runOnJS(true)
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      onCameraChange(current => panCamera(current, { x: changeX, y: changeY })),
    );
  const pinch = Gesture.Pinch()
    .withTestId("map-pinch")
    .runOnJS(true)
    .onChange(event => zoomBy(Math.log2(event.scaleChange), getOffset(event.focalX, event.focalY)));
  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .runOnJS(true)
    .onStart(({ x, y }) => onPress(getCoordinatesAt(camera, getOffset(x, y))));

  return (
    <View style={[styles.map, { backgroundColor: colors.surfaceMuted }]}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View
          accessible
          role="img"
          aria-label={pin ? `Map, with a pin and a circle of ${radiusM} m` : "Map, with no pin yet"}
          collapsable={false}
          onLayout={event => setViewport(event.nativeEvent.layout)}
          style={StyleSheet.absoluteFill}>
          <View style={styles.layers}>
            {/* Reconnecting remounts the tiles, which loads the failed ones again. */}
            <TileLayer
              key={String(isOnline)}
              camera={camera}
              viewport={viewport}
              urlTemplate={mapTiles?.urlTemplate}
              onTileSettled={setHasLastTileLoaded}
            />
            {pin && <PinMarker camera={camera} pin={pin} radiusM={radiusM} colors={markerColors} />}
          </View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButtons}>
        <IconButton
          icon="add"
          label="Zoom in"
          isCompact
          isDisabled={camera.zoom >= ZOOM_RANGE.max}
          onPress={() => zoomBy(1)}
        />
        <IconButton
          icon="remove"
          label="Zoom out"
          isCompact
          isDisabled={camera.zoom <= ZOOM_RANGE.min}
          onPress={() => zoomBy(-1)}
        />
      </View>
      <View style={styles.action}>{action}</View>
      <View style={[styles.caption, { backgroundColor: colors.surface }]}>
        <AppText variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {hasTiles ? mapTiles.attribution : "Map unavailable"}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, overflow: "hidden" },
  layers: { flex: 1, pointerEvents: "none" },
  zoomButtons: { position: "absolute", top: spacing.sm, right: spacing.sm },
  action: { position: "absolute", right: spacing.sm, bottom: spacing.sm },
  caption: {
    position: "absolute",
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: "72%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.tile,
    pointerEvents: "none",
  },
});
