import type { ReactNode } from "react";

import { Root } from "./rootNavigator";

export function renderPlanFlows(): ReactNode {
  return <Root.Group>{null}</Root.Group>;
}
