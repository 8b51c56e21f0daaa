import Geolocation, { type GeoOptions } from "react-native-geolocation-service";

import type { Coordinates } from "../../domain/mapCamera";
import type { Location } from "../location";

const POSITION_OPTIONS: GeoOptions = {
  accuracy: { android: "high", ios: "nearestTenMeters" },
  timeout: 15_000,
  maximumAge: 10_000,
};

function getCurrentCoordinates(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, message }) => reject(new Error(`No location fix (code ${code}): ${message}`)),
      POSITION_OPTIONS,
    );
  });
}

export function createLocation(): Location {
  return { getCurrentCoordinates };
}
