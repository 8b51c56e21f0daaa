export type NotificationAction = "done" | "snooze" | "pause" | "resume";

/**
 * Selects the channel, sound and actions.
 * - timer: a chime
 * - countdown: silent and ongoing, Android only; Pause while counting, Resume otherwise
 * - alarm: the alarm sound
 * - reminder: time-sensitive, with Done and Snooze
 * - nudge: the default sound, no actions
 */
export type NotificationKind = "timer" | "countdown" | "alarm" | "reminder" | "nudge";

export interface PlannedNotification {
  /** Deterministic, so that planning twice schedules once. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  fireAt: number;
  /** iOS only: repeats at the same wall-clock time, whatever the date of `fireAt`. */
  recurrence?: "daily" | "weekly";
  /** For a countdown: the epoch milliseconds at which it reaches zero. Absent while paused. */
  countdownEndsAt?: number;
  /** Returned with every event of this notification. */
  data: Record<string, string>;
}
