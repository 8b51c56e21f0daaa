import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { useLevel } from "../../hooks/useLevel";
import type { FocusStackParamList, TabScreenProps } from "../../navigation/routes";
import { Chip } from "../common/Chip";
import { IconButton } from "../common/IconButton";
import { SyncIndicator } from "../common/SyncIndicator";
import { TabHeader } from "../common/TabHeader";

const MIN_WIDTH_FOR_LEVEL_ICON = 350;

export const FocusHeader = memo(function FocusHeader(): ReactNode {
  const navigation = useNavigation<TabScreenProps<FocusStackParamList, "Focus">["navigation"]>();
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
        onPress={() => navigation.navigate("AlbumTab")}
      />
      <IconButton icon="stats-chart" label="Stats" onPress={() => navigation.navigate("Stats")} />
    </TabHeader>
  );
});
