import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { RemindersScreen } from "../screens/reminders/RemindersScreen";
import type { RemindersStackParamList } from "./routes";

const Stack = createNativeStackNavigator<RemindersStackParamList>();

export function RemindersStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Reminders" component={RemindersScreen} />
    </Stack.Navigator>
  );
}
