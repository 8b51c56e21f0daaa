import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { ChangePasswordScreen } from "../screens/me/ChangePasswordScreen";
import { MeScreen } from "../screens/me/MeScreen";
import { NotificationsScreen } from "../screens/me/NotificationsScreen";
import type { MeStackParamList } from "./routes";

const Stack = createNativeStackNavigator<MeStackParamList>();

export function MeStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Me" component={MeScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    </Stack.Navigator>
  );
}
