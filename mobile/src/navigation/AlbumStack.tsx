import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { AlbumScreen } from "../screens/album/AlbumScreen";
import type { AlbumStackParamList } from "./routes";

const Stack = createNativeStackNavigator<AlbumStackParamList>();

export function AlbumStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Album" component={AlbumScreen} />
    </Stack.Navigator>
  );
}
