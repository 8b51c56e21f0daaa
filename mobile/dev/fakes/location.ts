import type { Coordinates } from "../../src/domain/mapCamera";
import type { Location } from "../../src/services/location";
import type { FakePermissions } from "./permissions";
import type { SystemStore } from "./systemState";

export interface FakeLocation extends Location {
  /** Null switches location services off. */
  setCoordinates(coordinates: Coordinates | null): void;
}

export function createFakeLocation(store: SystemStore, permissions: FakePermissions): FakeLocation {
  return {
    async getCurrentCoordinates() {
      const { coordinates } = store.getState();
      if (!permissions.isGranted("locationWhenInUse")) {
        throw new Error("The locationWhenInUse permission is not granted");
      }
      if (!coordinates) throw new Error("Location services are off");
      return coordinates;
    },
    setCoordinates: coordinates => store.setState({ coordinates }),
  };
}
