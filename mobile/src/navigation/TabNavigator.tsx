import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { CrashFallback } from "../components/common/CrashFallback";
import { useIdleCount } from "../hooks/useIdleCount";
import { AlbumStack } from "./AlbumStack";
import { FocusStack } from "./FocusStack";
import { MeStack } from "./MeStack";
import { PlanStack } from "./PlanStack";
import { RemindersStack } from "./RemindersStack";
import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";
import { useNotificationNavigation } from "./useNotificationNavigation";

const Tab = createBottomTabNavigator<TabParamList>();

/** A tab that fails to render, also while it is hidden, leaves the others usable. */
function renderTabLayout({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}

export function TabNavigator(): ReactNode {
  useNotificationNavigation();
  // After the launch the other tabs mount one by one, so that a first visit only has to show them.
  // A tap interrupts the render of a deferred value.
  const idleCount = useDeferredValue(useIdleCount(4));

  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false }}>
      <Tab.Screen name="FocusTab" component={FocusStack} />
      <Tab.Screen name="PlanTab" component={PlanStack} options={{ lazy: idleCount < 1 }} />
      <Tab.Screen name="AlbumTab" component={AlbumStack} options={{ lazy: idleCount < 3 }} />
      <Tab.Screen
        name="RemindersTab"
        component={RemindersStack}
        options={{ lazy: idleCount < 2 }}
      />
      <Tab.Screen name="MeTab" component={MeStack} options={{ lazy: idleCount < 4 }} />
    </Tab.Navigator>
  );
}
