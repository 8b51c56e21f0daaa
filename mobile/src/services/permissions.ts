export type PermissionName =
  "notifications" | "exactAlarms" | "camera" | "locationWhenInUse" | "locationAlways";

/**
 * "requestable": `requestPermission` can show a system prompt.
 * "blocked": only the system settings can grant it.
 * A permission that the platform does not have is "granted".
 */
export type PermissionStatus = "granted" | "requestable" | "blocked";

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the system settings page that is closest to the permission. */
  openSettings(name: PermissionName): Promise<void>;
}
