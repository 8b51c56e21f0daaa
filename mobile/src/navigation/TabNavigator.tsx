import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { Icon } from "../components/common/Icon";
import { PendingFireDot } from "../components/reminders/PendingFireDot";
import { AlbumStack } from "./AlbumStack";
import { FocusStack } from "./FocusStack";
import { MeStack } from "./MeStack";
import { PlanStack } from "./PlanStack";
import { RemindersStack } from "./RemindersStack";
import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";
import { useNotificationNavigation } from "./useNotificationNavigation";

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = {
  FocusTab: { title: "Focus", icon: "timer" },
  PlanTab: { title: "Plan", icon: "checkbox" },
  AlbumTab: { title: "Album", icon: "images" },
  RemindersTab: { title: "Reminders", icon: "notifications" },
  MeTab: { title: "Me", icon: "person" },
} as const;

function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
  const { title, icon } = TABS[name];
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ focused, size }) => (
      <>
        <Icon
          name={focused ? icon : `${icon}-outline`}
          size={size}
          color={focused ? "primary" : "textSecondary"}
        />
        {name === "RemindersTab" && <PendingFireDot />}
      </>
    ),
  };
}

export function TabNavigator(): ReactNode {
  useNotificationNavigation();

  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="FocusTab" component={FocusStack} />
      <Tab.Screen name="PlanTab" component={PlanStack} />
      <Tab.Screen name="AlbumTab" component={AlbumStack} />
      <Tab.Screen name="RemindersTab" component={RemindersStack} />
      <Tab.Screen name="MeTab" component={MeStack} />
    </Tab.Navigator>
  );
}
