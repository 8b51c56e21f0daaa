import type { ReactNode } from "react";

import { useLevel } from "../../hooks/useLevel";
import { Chip } from "../common/Chip";
import { IconButton } from "../common/IconButton";
import { SyncIndicator } from "../common/SyncIndicator";
import { TabHeader } from "../common/TabHeader";

interface FocusHeaderProps {
  onOpenAlbum(): void;
  onOpenStats(): void;
}

export function FocusHeader({ onOpenAlbum, onOpenStats }: FocusHeaderProps): ReactNode {
  const { level } = useLevel();

  return (
    <TabHeader title="Focus">
      <SyncIndicator isCompact />
      <Chip
        label={`Lv. ${level}`}
        accessibilityLabel={`Level ${level}`}
        icon="leaf"
        isLarge
        onPress={onOpenAlbum}
      />
      <IconButton icon="stats-chart" label="Stats" onPress={onOpenStats} />
    </TabHeader>
  );
}
