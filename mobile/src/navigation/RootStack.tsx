import type { ReactNode } from "react";

import { RunPrompt } from "../components/attack/RunPrompt";
import { renderAlbumFlows } from "./albumFlows";
import { renderAttackFlows } from "./attackFlows";
import { renderPlanFlows } from "./planFlows";
import { renderRemindersFlows } from "./remindersFlows";
import { Root } from "./rootNavigator";
import { TabNavigator } from "./TabNavigator";

/**
 * The tabs, and the full-screen flows that cover them. Flows slide up but are not native modals,
 * which on iOS would cover the snackbar.
 */
export function RootStack(): ReactNode {
  return (
    <>
      <Root.Navigator screenOptions={{ headerShown: false, animation: "slide_from_bottom" }}>
        <Root.Screen name="Tabs" component={TabNavigator} />
        {renderAlbumFlows()}
        {renderAttackFlows()}
        {renderPlanFlows()}
        {renderRemindersFlows()}
      </Root.Navigator>
      <RunPrompt />
    </>
  );
}
