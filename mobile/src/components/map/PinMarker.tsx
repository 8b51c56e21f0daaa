import { Ionicons } from "@react-native-vector-icons/ionicons";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  type Camera,
  convertMetersToDp,
  type Coordinates,
  getOffsetOf,
} from "../../domain/mapCamera";
import type { Theme } from "../../theme";

interface PinMarkerProps {
  camera: Camera;
  pin: Coordinates;
  radiusM: number;
  /** Those of the theme that matches what lies under the marker. */
  colors: Theme["colors"];
}

const PIN_SIZE = 38;

/** The pin and its circle, drawn to scale. The parent's center is the camera's. */
export function PinMarker({ camera, pin, radiusM, colors }: PinMarkerProps): ReactNode {
  const { x, y } = getOffsetOf(camera, pin);
  const radius = convertMetersToDp(radiusM, pin.lat, camera.zoom);
  const circleStyle = {
    left: -radius,
    top: -radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
  };

  return (
    <View style={[styles.anchor, { transform: [{ translateX: x }, { translateY: y }] }]}>
      <View style={[styles.fill, circleStyle, { backgroundColor: colors.accent }]} />
      <View
        testID="map-circle"
        style={[styles.outline, circleStyle, { borderColor: colors.primary }]}
      />
      <View style={styles.pin}>
        <Ionicons aria-hidden name="location" size={PIN_SIZE} color={colors.primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", left: "50%", top: "50%" },
  fill: { position: "absolute", opacity: 0.2 },
  outline: { position: "absolute", borderWidth: 2 },
  // The tip of the pin marks the point.
  pin: { position: "absolute", left: -PIN_SIZE / 2, bottom: -2, width: PIN_SIZE },
});
