import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import type { AlbumEntry } from "../../domain/album";
import { useMediaSources } from "../../hooks/useMediaSources";
import { Icon } from "../common/Icon";
import { MediaImage } from "./MediaImage";
import { KIND_ICONS } from "./mediaTexts";

/** Fills its parent. The icon shows until the image covers it. */
export function Thumbnail({ entry }: { entry: AlbumEntry }): ReactNode {
  const { colors } = useTheme();
  const { thumbnail } = useMediaSources(entry);

  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name={KIND_ICONS[entry.kind]} size={26} color="textSecondary" />
      <MediaImage id={entry.id} source={thumbnail} contentFit="cover" />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
