import type { ReactNode } from "react";

import { GoalBreakdownScreen } from "../screens/plan/GoalBreakdownScreen";
import { RoutineEditorScreen } from "../screens/plan/RoutineEditorScreen";
import { TaskEditorScreen } from "../screens/plan/TaskEditorScreen";
import { Root } from "./rootNavigator";

export function renderPlanFlows(): ReactNode {
  return (
    <Root.Group>
      <Root.Screen name="TaskEditor" component={TaskEditorScreen} />
      <Root.Screen name="GoalBreakdown" component={GoalBreakdownScreen} />
      <Root.Screen name="RoutineEditor" component={RoutineEditorScreen} />
    </Root.Group>
  );
}
