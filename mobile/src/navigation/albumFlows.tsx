import type { ReactNode } from "react";

import { AlbumViewerScreen } from "../screens/album/AlbumViewerScreen";
import { Root } from "./rootNavigator";

export function renderAlbumFlows(): ReactNode {
  return (
    <Root.Group>
      <Root.Screen
        name="AlbumViewer"
        component={AlbumViewerScreen}
        options={{ animation: "fade" }}
      />
    </Root.Group>
  );
}
