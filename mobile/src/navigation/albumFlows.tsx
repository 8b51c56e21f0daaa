import type { ReactNode } from "react";

import { Root } from "./rootNavigator";

export function renderAlbumFlows(): ReactNode {
  return <Root.Group>{null}</Root.Group>;
}
