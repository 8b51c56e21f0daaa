import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

import type { HapticName, Haptics } from "../feedback";

const HAPTIC_PLAYERS: Record<HapticName, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createHaptics(): Haptics {
  return { playHaptic: name => void HAPTIC_PLAYERS[name]() };
}
