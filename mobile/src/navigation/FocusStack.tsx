import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { FocusScreen } from "../screens/focus/FocusScreen";
import { InsightsScreen } from "../screens/insights/InsightsScreen";
import { StatsScreen } from "../screens/stats/StatsScreen";
import type { FocusStackParamList } from "./routes";

const Stack = createNativeStackNavigator<FocusStackParamList>();

export function FocusStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Focus" component={FocusScreen} />
      <Stack.Screen name="Stats" component={StatsScreen} />
      <Stack.Screen name="Insights" component={InsightsScreen} />
    </Stack.Navigator>
  );
}
