import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { MeScreen } from "../screens/me/MeScreen";
import type { MeStackParamList } from "./routes";

const Stack = createNativeStackNavigator<MeStackParamList>();

export function MeStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Me" component={MeScreen} />
    </Stack.Navigator>
  );
}
