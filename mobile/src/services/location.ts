export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Location {
  /** Rejects when location services are off or no fix arrives in time. */
  getCurrentCoordinates(): Promise<Coordinates>;
}
