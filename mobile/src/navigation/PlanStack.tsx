import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { GoalScreen } from "../screens/plan/GoalScreen";
import { GoalsScreen } from "../screens/plan/GoalsScreen";
import { PlanScreen } from "../screens/plan/PlanScreen";
import { RoutinesScreen } from "../screens/plan/RoutinesScreen";
import type { PlanStackParamList } from "./routes";

const Stack = createNativeStackNavigator<PlanStackParamList>();

export function PlanStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Routines" component={RoutinesScreen} />
      <Stack.Screen name="Goals" component={GoalsScreen} />
      <Stack.Screen name="Goal" component={GoalScreen} />
    </Stack.Navigator>
  );
}
