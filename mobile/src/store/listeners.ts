import { addAuthListeners } from "./auth";
import { addLevelListeners } from "./level";
import { addMediaListeners } from "./mediaSync";
import { addNotificationListeners } from "./notifications";
import { addOrphanedRunListeners } from "./orphanedRuns";
import { addPermissionListeners } from "./permissions";
import { addPushListeners } from "./push";
import { addQueryListeners } from "./queries";
import { addRunListeners } from "./run";
import { addRunAlarmListeners } from "./runAlarm";
import { addSyncListeners } from "./sync";
import { addTimerListeners } from "./timer";
import type { StartListening } from "./types";

export function addListeners(startListening: StartListening): void {
  addAuthListeners(startListening);
  addMediaListeners(startListening);
  addQueryListeners(startListening);
  addSyncListeners(startListening);
  addPushListeners(startListening);
  addPermissionListeners(startListening);
  addTimerListeners(startListening);
  addRunListeners(startListening);
  addRunAlarmListeners(startListening);
  addOrphanedRunListeners(startListening);
  addLevelListeners(startListening);
  addNotificationListeners(startListening);
}
