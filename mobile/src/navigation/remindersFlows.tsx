import type { ReactNode } from "react";

import { Root } from "./rootNavigator";

export function renderRemindersFlows(): ReactNode {
  return <Root.Group>{null}</Root.Group>;
}
