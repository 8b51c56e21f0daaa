import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type AlbumEntry, formatVideoLength, getEntryDate } from "../../domain/album";
import { formatDate } from "../../domain/format";
import { useUploadProgress } from "../../hooks/useAlbum";
import { useCalendar } from "../../hooks/useCalendar";
import { radius, spacing } from "../../theme";
import { CellPressable } from "../common/CellPressable";
import { ProgressBar } from "../common/ProgressBar";
import { KIND_LABELS } from "./mediaTexts";
import { Thumbnail } from "./Thumbnail";
import { TileBadge, type TileBadgeProps } from "./TileBadge";

interface EntryTileProps {
  entry: AlbumEntry;
  onOpen(entry: AlbumEntry): void;
}

function getUploadBadge({ upload }: AlbumEntry, progress: number | null): TileBadgeProps | null {
  if (!upload) return null;
  if (upload.refusalCode) return { label: "Unsent", icon: "alert-circle", needsAttention: true };
  const label = progress === null ? "Waiting" : `${Math.round(100 * progress)}%`;
  return { label, icon: "cloud-upload" };
}

export const EntryTile = memo(function EntryTile({ entry, onOpen }: EntryTileProps): ReactNode {
  const date = getEntryDate(entry, useCalendar().timeZone);
  const progress = useUploadProgress(entry.id);
  const uploadBadge = getUploadBadge(entry, progress);
  const contentBadge: TileBadgeProps =
    entry.kind === "video"
      ? { label: formatVideoLength(entry.durationSeconds ?? 0), icon: "play" }
      : { label: formatDate(date, "D MMM") };
  const nameParts = [
    KIND_LABELS[entry.kind],
    entry.taskTitle,
    formatDate(date, "D MMMM"),
    progress === null ? uploadBadge?.label : "Uploading",
  ];

  return (
    <CellPressable
      aria-label={nameParts.filter(Boolean).join(", ")}
      onPress={() => onOpen(entry)}
      style={styles.tile}>
      <Thumbnail entry={entry} />
      <View style={styles.overlay}>
        {(entry.kind === "video" || !uploadBadge) && <TileBadge {...contentBadge} />}
        {uploadBadge && <TileBadge {...uploadBadge} />}
        {progress !== null && (
          <ProgressBar label="Upload" progress={progress} trackColor="surface" style={styles.bar} />
        )}
      </View>
    </CellPressable>
  );
});

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: radius.field, overflow: "hidden" },
  overlay: { flex: 1, justifyContent: "flex-end", gap: spacing.xs, padding: 6 },
  bar: { height: 6 },
});
