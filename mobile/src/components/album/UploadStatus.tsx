import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { QueuedUpload } from "../../domain/albumMedia";
import { useUploadProgress } from "../../hooks/useAlbum";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { retryUpload } from "../../store/album";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Notice } from "../common/Notice";
import { ProgressBar } from "../common/ProgressBar";
import { describeRefusal } from "./mediaTexts";

export function UploadStatus({ upload }: { upload: QueuedUpload }): ReactNode {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const progress = useUploadProgress(upload.id);

  if (upload.refusalCode) {
    return (
      <Notice
        icon="alert-circle"
        title="Not uploaded"
        message={describeRefusal(upload)}
        action={{ label: "Try again", onPress: () => dispatch(retryUpload(upload.id)) }}
      />
    );
  }

  const waitingText = isOnline ? "Waiting to upload" : "You're offline · waiting to upload";
  return (
    <View style={styles.status}>
      <AppText variant="captionStrong" color="primary" isCentered maxFontSizeMultiplier={1.4}>
        {progress === null ? waitingText : `Uploading · ${Math.round(100 * progress)}%`}
      </AppText>
      {progress !== null && <ProgressBar label="Upload" progress={progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm },
});
