import type { Coordinates } from "../domain/mapCamera";

export interface Location {
  /** Rejects when location services are off or no fix arrives in time. */
  getCurrentCoordinates(): Promise<Coordinates>;
}
