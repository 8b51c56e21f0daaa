import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { PlanScreen } from "../screens/plan/PlanScreen";
import type { PlanStackParamList } from "./routes";

const Stack = createNativeStackNavigator<PlanStackParamList>();

export function PlanStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Plan" component={PlanScreen} />
    </Stack.Navigator>
  );
}
