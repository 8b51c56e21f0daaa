import type { ReactNode } from "react";

import { RunScreen } from "../screens/attack/RunScreen";
import { TimeAttackScreen } from "../screens/attack/TimeAttackScreen";
import { Root } from "./rootNavigator";

export function renderAttackFlows(): ReactNode {
  return (
    <Root.Group>
      <Root.Screen name="TimeAttack" component={TimeAttackScreen} />
      <Root.Screen name="Run" component={RunScreen} />
    </Root.Group>
  );
}
