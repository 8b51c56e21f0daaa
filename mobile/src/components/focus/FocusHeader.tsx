import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { useLevel } from "../../hooks/useLevel";
import { Chip } from "../common/Chip";
import { IconButton } from "../common/IconButton";
import { SyncIndicator } from "../common/SyncIndicator";
import { TabHeader } from "../common/TabHeader";

interface FocusHeaderProps {
  onOpenAlbum(): void;
  onOpenStats(): void;
}

const MIN_WIDTH_FOR_LEVEL_ICON = 350;

export function FocusHeader({ onOpenAlbum, onOpenStats }: FocusHeaderProps): ReactNode {
  const level = useLevel();
  const hasRoomForIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_LEVEL_ICON;

  return (
    <TabHeader title="Focus">
      <SyncIndicator isCompact />
      <Chip
        label={`Lv. ${level}`}
        accessibilityLabel={`Level ${level}`}
        icon={hasRoomForIcon ? "leaf" : undefined}
        isLarge
        onPress={onOpenAlbum}
      />
      <IconButton icon="stats-chart" label="Stats" onPress={onOpenStats} />
    </TabHeader>
  );
}
