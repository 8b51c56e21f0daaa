import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import type { NotificationSource } from "../domain/notifications/notificationIds";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { pressedSourceChanged } from "../store/notificationsSlice";
import type { RootStackParamList } from "./routes";

type TabTarget = RootStackParamList["Tabs"];

const FOCUS: TabTarget = { screen: "FocusTab", params: { screen: "Focus", pop: true } };
const PLAN: TabTarget = { screen: "PlanTab", params: { screen: "Plan", pop: true } };
const REMINDERS: TabTarget = { screen: "RemindersTab", params: { screen: "Reminders", pop: true } };

const TAB_TARGETS: Record<NotificationSource, TabTarget> = {
  timer: FOCUS,
  run: FOCUS,
  task: PLAN,
  fire: REMINDERS,
  repeating: REMINDERS,
  refill: REMINDERS,
};

/** Opens the tab of a tapped notification, also when the tap preceded the first render. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const pressedSource = useAppSelector(state => state.notifications.pressedSource);

  useEffect(() => {
    if (!pressedSource) return;
    navigation.navigate("Tabs", TAB_TARGETS[pressedSource], { pop: true });
    dispatch(pressedSourceChanged(null));
  }, [dispatch, navigation, pressedSource]);
}
