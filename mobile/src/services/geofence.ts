import type { GeofenceRegion } from "../domain/reminders/regions";
import type { Unsubscribe } from "./subscription";

export interface GeofenceEvent {
  /** A lower-case UUID that the module generates at the transition. */
  fireId: string;
  reminderId: string;
  /** Epoch milliseconds. */
  firedAt: number;
}

/**
 * On a transition the module logs a `GeofenceEvent`, then posts and schedules the region's
 * notifications without JavaScript. They have the kind "reminder", the id `fire:<fireId>:<index>`
 * and the data `{ reminderId, fireId }`. It ignores the state at registration, and a region's
 * second transition within 10 minutes.
 */
export interface Geofence {
  /** Replaces the monitored set. Unchanged regions keep their state. */
  setRegions(regions: GeofenceRegion[]): Promise<void>;
  getEvents(): Promise<GeofenceEvent[]>;
  /** Removes events from the log once the app has stored their fires. */
  acknowledgeEvents(fireIds: string[]): Promise<void>;
  /** Signals a new log entry while JavaScript is running. */
  onEvent(handler: () => void): Unsubscribe;
}
