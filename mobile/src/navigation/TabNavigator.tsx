import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { AlbumStack } from "./AlbumStack";
import { FocusStack } from "./FocusStack";
import { MeStack } from "./MeStack";
import { PlanStack } from "./PlanStack";
import { RemindersStack } from "./RemindersStack";
import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";
import { useNotificationNavigation } from "./useNotificationNavigation";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useNotificationNavigation();

  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="FocusTab" component={FocusStack} />
      <Tab.Screen name="PlanTab" component={PlanStack} />
      <Tab.Screen name="AlbumTab" component={AlbumStack} />
      <Tab.Screen name="RemindersTab" component={RemindersStack} />
      <Tab.Screen name="MeTab" component={MeStack} />
    </Tab.Navigator>
  );
}
