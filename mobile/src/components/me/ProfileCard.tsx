import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { User } from "../../api/generated";
import { spacing } from "../../theme";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { IconButton } from "../common/IconButton";
import { UserMascot } from "../common/UserMascot";
import { useScaledWindowWidth } from "../common/useScaledWindowWidth";
import { EditNameSheet } from "./EditNameSheet";
import { SyncStatusLine } from "./SyncStatusLine";

/** The scaled window width under which the text needs Pip's room. */
const MIN_WIDTH_FOR_MASCOT = 280;
const COMPACT_WIDTH = 360;

export function ProfileCard({ user }: { user: User }): ReactNode {
  const width = useScaledWindowWidth();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card style={styles.card}>
      {width >= MIN_WIDTH_FOR_MASCOT && <UserMascot size={width < COMPACT_WIDTH ? 52 : 72} />}
      <View style={styles.texts}>
        <AppText variant="heading">{user.displayName}</AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.6}>
          {user.authSubject}
        </AppText>
        <SyncStatusLine />
      </View>
      <IconButton
        icon="pencil"
        label="Edit name"
        variant="plain"
        onPress={() => setIsEditing(true)}
      />
      <EditNameSheet
        isVisible={isEditing}
        displayName={user.displayName}
        onClose={() => setIsEditing(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  // The negative margin uses the empty edge of the button's touch target.
  texts: { flex: 1, marginLeft: spacing.xs, marginRight: -spacing.page },
});
