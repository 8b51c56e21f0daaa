import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_RECORDING_SECONDS, type MediaSource } from "../../services/mediaPicker";
import { spacing, type Tone } from "../../theme";
import type { IconName } from "../common/Icon";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { Sheet } from "../common/Sheet";

interface MediaSourceSheetProps {
  isVisible: boolean;
  taskTitle: string;
  onChoose(source: MediaSource): void;
  onClose(): void;
  onDismissed(): void;
}

interface SourceOption {
  source: MediaSource;
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
}

const OPTIONS: SourceOption[] = [
  { source: "cameraPhoto", title: "Take a photo", icon: "camera", tone: "primary" },
  {
    source: "cameraVideo",
    title: "Record a video",
    subtitle: `Up to ${MAX_RECORDING_SECONDS} seconds`,
    icon: "videocam",
    tone: "insight",
  },
  { source: "library", title: "Choose from library", icon: "images", tone: "break" },
];

export function MediaSourceSheet({
  taskTitle,
  onChoose,
  ...sheetProps
}: MediaSourceSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} title="Add to your album" message={taskTitle}>
      <View style={styles.options}>
        {OPTIONS.map(({ source, title, subtitle, icon, tone }) => (
          <ListRow
            key={source}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => onChoose(source)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.md },
});
