import { createNativeStackNavigator } from "@react-navigation/native-stack";

import type { RootStackParamList } from "./routes";

/** Shared by `RootStack` and each feature's group of flows. */
export const Root = createNativeStackNavigator<RootStackParamList>();
