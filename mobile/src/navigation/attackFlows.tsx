import type { ReactNode } from "react";

import { Root } from "./rootNavigator";

export function renderAttackFlows(): ReactNode {
  return <Root.Group>{null}</Root.Group>;
}
