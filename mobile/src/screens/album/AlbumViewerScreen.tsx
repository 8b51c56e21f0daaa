import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { ScrollView, StatusBar, StyleSheet, View } from "react-native";

import { KIND_LABELS } from "../../components/album/mediaTexts";
import { UploadStatus } from "../../components/album/UploadStatus";
import { VideoOverlay } from "../../components/album/VideoOverlay";
import { ViewerCaption } from "../../components/album/ViewerCaption";
import { ViewerGallery } from "../../components/album/ViewerGallery";
import { ConfirmDialog } from "../../components/common/ConfirmDialog";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { StackHeader } from "../../components/common/StackHeader";
import { ThemeProvider } from "../../contexts/ThemeContext";
import type { AlbumEntry } from "../../domain/album";
import { getLocalDate } from "../../domain/dates";
import { useAlbumEntries } from "../../hooks/useAlbum";
import { useCalendar } from "../../hooks/useCalendar";
import { useAppDispatch } from "../../hooks/useStore";
import type { RootScreenProps } from "../../navigation/routes";
import { deleteAlbumEntry } from "../../store/album";
import { spacing } from "../../theme";

export function AlbumViewerScreen({
  navigation,
  route,
}: RootScreenProps<"AlbumViewer">): ReactNode {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { timeZone } = useCalendar();
  const entries = useAlbumEntries(getLocalDate(Date.parse(route.params.takenAt), timeZone));
  // When the selected entry is deleted, the one that takes its index shows.
  const [selection, setSelection] = useState({ id: route.params.id, index: 0 });
  // Fixed when the dialog opens, so that a sync cannot change what it deletes.
  const [deletion, setDeletion] = useState<{ entry: AlbumEntry; isAsking: boolean } | null>(null);

  const selectedIndex = entries.findIndex(({ id }) => id === selection.id);
  const index = selectedIndex >= 0 ? selectedIndex : Math.min(selection.index, entries.length - 1);
  const entry = entries[index];
  const isEmpty = entries.length === 0;

  useEffect(() => {
    if (isEmpty && isFocused) navigation.goBack();
  }, [isEmpty, isFocused, navigation]);

  function selectIndex(nextIndex: number): void {
    const nextEntry = entries[nextIndex];
    if (nextEntry) setSelection({ id: nextEntry.id, index: nextIndex });
  }

  function answerDeletion(isConfirmed: boolean): void {
    if (!deletion) return;
    setDeletion({ ...deletion, isAsking: false });
    if (!isConfirmed) return;
    selectIndex(index);
    dispatch(deleteAlbumEntry(deletion.entry.id));
  }

  const header = entry && (
    <StackHeader
      title={KIND_LABELS[entry.kind]}
      subtitle={`${index + 1} of ${entries.length}`}
      leadingButton="close"
      action={
        <IconButton
          icon="trash-outline"
          label="Delete"
          onPress={() => setDeletion({ entry, isAsking: true })}
        />
      }
    />
  );
  const footer = entry && (
    <ViewerCaption
      entry={entry}
      hasPrevious={index > 0}
      hasNext={index < entries.length - 1}
      onShift={offset => selectIndex(index + offset)}
    />
  );

  return (
    <ThemeProvider appearance="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen isScrollable={false} header={header} footer={footer} contentStyle={styles.content}>
        {entry && (
          <View style={styles.stage}>
            <ViewerGallery
              key={entries.length}
              entries={entries}
              index={index}
              onIndexChange={selectIndex}
            />
            {isFocused && entry.kind === "video" && <VideoOverlay key={entry.id} entry={entry} />}
          </View>
        )}
        {entry?.upload && (
          <ScrollView alwaysBounceVertical={false} style={styles.status}>
            <UploadStatus upload={entry.upload} />
          </ScrollView>
        )}
      </Screen>
      <ConfirmDialog
        isVisible={deletion?.isAsking ?? false}
        title={`Delete this ${deletion?.entry.kind}?`}
        message={
          deletion?.entry.upload
            ? "It hasn't been uploaded, so your album has no other copy. This can't be undone."
            : "It leaves your album on all your phones. This can't be undone."
        }
        confirmLabel={`Delete ${deletion?.entry.kind}`}
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => answerDeletion(true)}
        onCancel={() => answerDeletion(false)}
      />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: "100%", paddingHorizontal: 0 },
  stage: { flex: 1 },
  status: { flexGrow: 0, maxHeight: "70%", paddingHorizontal: spacing.page },
});
