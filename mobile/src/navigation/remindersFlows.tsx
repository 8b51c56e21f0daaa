import type { ReactNode } from "react";

import { ReminderEditorScreen } from "../screens/reminders/ReminderEditorScreen";
import { Root } from "./rootNavigator";

export function renderRemindersFlows(): ReactNode {
  return <Root.Screen name="ReminderEditor" component={ReminderEditorScreen} />;
}
