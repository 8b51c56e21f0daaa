import Slider from "@react-native-community/slider";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import { type Camera, type Coordinates, fitCamera } from "../../domain/mapCamera";
import { RADIUS_RANGE } from "../../domain/reminders/draft";
import { useCurrentLocation } from "../../hooks/useCurrentLocation";
import { usePermission } from "../../hooks/usePermission";
import { radius, sizes, spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { FieldError } from "../common/FieldError";
import { IconButton } from "../common/IconButton";
import { Notice } from "../common/Notice";
import { MAP_HEIGHT, TileMap } from "../map/TileMap";

interface PlacePickerProps {
  pin: Coordinates | null;
  radiusM: number;
  error?: string;
  onPinChange(pin: Coordinates): void;
  onRadiusChange(radiusM: number): void;
}

const WORLD_CAMERA: Camera = { center: { lat: 30, lng: 0 }, zoom: 1 };
const RADIUS_STEP_M = 50;
const FITTED_RADIUS_DP = MAP_HEIGHT * 0.32;
const MAX_RADIUS_DP = MAP_HEIGHT * 0.46;
/** From further out than this, a tap also moves closer by `TAP_ZOOM_STEP`. */
const STREET_ZOOM = 12;
const TAP_ZOOM_STEP = 3;

export function PlacePicker({
  pin,
  radiusM,
  error,
  onPinChange,
  onRadiusChange,
}: PlacePickerProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const permission = usePermission("locationWhenInUse");
  const location = useCurrentLocation();
  const [camera, setCamera] = useState(
    pin ? fitCamera(pin, radiusM, FITTED_RADIUS_DP) : WORLD_CAMERA,
  );
  const isPermitted = permission.status === "granted";

  function pinCurrentLocation(): void {
    location.mutate(undefined, {
      onSuccess(coordinates) {
        if (!coordinates) return;
        onPinChange(coordinates);
        setCamera(fitCamera(coordinates, radiusM, FITTED_RADIUS_DP));
      },
    });
  }

  function dropPin(coordinates: Coordinates): void {
    // A location fix that arrives later must not move the user's own pin.
    location.reset();
    haptics.playHaptic("selection");
    onPinChange(coordinates);
    if (camera.zoom < STREET_ZOOM) {
      setCamera({ center: coordinates, zoom: camera.zoom + TAP_ZOOM_STEP });
    }
  }

  function changeRadius(nextRadiusM: number): void {
    onRadiusChange(nextRadiusM);
    const widestCamera = pin && fitCamera(pin, nextRadiusM, MAX_RADIUS_DP);
    if (widestCamera && widestCamera.zoom < camera.zoom) setCamera(widestCamera);
  }

  const startAtCurrentLocation = useEffectEvent(() => {
    if (!pin && !location.isPending) pinCurrentLocation();
  });
  useEffect(() => {
    if (isPermitted) startAtCurrentLocation();
  }, [isPermitted]);

  const locateButton = location.isPending ? (
    <View style={[styles.spinner, { backgroundColor: colors.surface }]}>
      <ActivityIndicator aria-label="Finding your location" color={colors.primary} />
    </View>
  ) : (
    <IconButton icon="locate" label="Use my location" onPress={pinCurrentLocation} />
  );

  return (
    <>
      <FieldError message={error} />
      <Card style={styles.card}>
        <TileMap
          camera={camera}
          onCameraChange={setCamera}
          pin={pin}
          radiusM={radiusM}
          onPress={dropPin}
          action={locateButton}
        />
        <View style={styles.details}>
          {!pin && !error && (
            <AppText variant="caption" color="textSecondary" style={styles.hint}>
              Tap the map to drop a pin, or use your location.
            </AppText>
          )}
          <View style={styles.radiusRow}>
            <AppText variant="rowTitle">Radius</AppText>
            <AppText variant="rowTitle">{radiusM} m</AppText>
          </View>
          <Slider
            aria-label="Radius"
            aria-valuemin={RADIUS_RANGE.min}
            aria-valuemax={RADIUS_RANGE.max}
            aria-valuenow={radiusM}
            aria-valuetext={`${radiusM} meters`}
            value={radiusM}
            minimumValue={RADIUS_RANGE.min}
            maximumValue={RADIUS_RANGE.max}
            step={RADIUS_STEP_M}
            tapToSeek
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.divider}
            thumbTintColor={colors.primary}
            onValueChange={value => changeRadius(Math.round(value))}
            style={styles.slider}
          />
        </View>
      </Card>
      {location.data === null && !isPermitted && (
        <Notice
          icon="location"
          title="Pip can't see where you are"
          message="Allow location to start from here, or place the pin by hand."
          action={{ label: "Open settings", onPress: permission.openSettings }}
        />
      )}
      {location.isError && (
        <Notice
          icon="location"
          title="Couldn't find your location"
          message="Check that location is on, or place the pin by hand."
          action={{ label: "Try again", onPress: pinCurrentLocation }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  details: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  hint: { marginBottom: spacing.sm },
  radiusRow: { flexDirection: "row", justifyContent: "space-between" },
  slider: { height: sizes.touchTarget, marginTop: -spacing.xs },
  spinner: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: "center",
    borderRadius: radius.full,
  },
});
