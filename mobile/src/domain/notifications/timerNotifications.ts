import { getEndsAt } from "../countdown";
import { MINUTE_MS } from "../dates";
import { formatCount } from "../format";
import { type ActiveTimer, isDoubleBreak, startBreak, type Timer } from "../timer";
import type { PlannedNotification } from "./types";

const PAUSE_NUDGE_DELAY_MS = 10 * MINUTE_MS;

function createTimerNotification(
  timer: ActiveTimer,
  name: string,
  content: Omit<PlannedNotification, "id" | "data">,
): PlannedNotification {
  return { id: `timer:${timer.sessionId}:${name}`, data: {}, ...content };
}

export function isCountdownId(notificationId: string): boolean {
  return notificationId.includes(":countdown:");
}

function planCountdown(timer: ActiveTimer): PlannedNotification {
  const endsAt = getEndsAt(timer.countdown);
  const phaseName = timer.phase === "focus" ? "Focus" : "Break";
  // The tray reports only ids, so the id changes with the content.
  return createTimerNotification(timer, `countdown:${timer.phase}:${endsAt ?? "paused"}`, {
    kind: "countdown",
    fireAt: timer.countdown.changedAt,
    ...(endsAt === null
      ? { title: `${phaseName} paused`, body: "Pick it up when you're ready." }
      : { title: phaseName, body: "Pip is keeping time.", countdownEndsAt: endsAt }),
  });
}

function planPauseNudge(timer: ActiveTimer): PlannedNotification {
  return createTimerNotification(timer, "paused", {
    kind: "nudge",
    title: "Your timer is still paused",
    body: "No rush. Pip saved your spot.",
    fireAt: timer.countdown.changedAt + PAUSE_NUDGE_DELAY_MS,
  });
}

/** Plans the current phase and the break after it, since the app may not run in between. */
export function planTimerNotifications(timer: Timer): PlannedNotification[] {
  if (timer.phase === "idle") return [];

  const endsAt = getEndsAt(timer.countdown);
  if (endsAt === null) return [planCountdown(timer), planPauseNudge(timer)];

  if (timer.phase === "break") {
    const breakEnd = createTimerNotification(timer, "break-end", {
      kind: "timer",
      title: "Break's over",
      body: "Start again whenever you're ready.",
      fireAt: endsAt,
    });
    return [planCountdown(timer), breakEnd];
  }

  const breakTimer = startBreak(timer, endsAt);
  const focusEnd = createTimerNotification(timer, "focus-end", {
    kind: "timer",
    title: `You focused for ${formatCount(timer.focusMinutes, "minute")}`,
    body: isDoubleBreak(breakTimer) ? "You earned a double break." : "Your break has started.",
    fireAt: endsAt,
  });
  return [planCountdown(timer), focusEnd, ...planTimerNotifications(breakTimer)];
}
