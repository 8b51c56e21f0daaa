import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { SignInScreen } from "../screens/auth/SignInScreen";
import { CreateAccountScreen } from "../screens/auth/CreateAccountScreen";
import type { AuthStackParamList } from "./routes";

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    </Stack.Navigator>
  );
}
