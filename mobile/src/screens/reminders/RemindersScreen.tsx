import type { ReactNode } from "react";

import { EmptyState } from "../../components/common/EmptyState";
import { Screen } from "../../components/common/Screen";
import { SyncIndicator } from "../../components/common/SyncIndicator";
import { TabHeader } from "../../components/common/TabHeader";
import type { RemindersStackParamList, TabScreenProps } from "../../navigation/routes";

export function RemindersScreen({
  navigation,
}: TabScreenProps<RemindersStackParamList, "Reminders">): ReactNode {
  return (
    <Screen
      header={
        <TabHeader title="Reminders">
          <SyncIndicator />
        </TabHeader>
      }>
      <EmptyState
        title="No reminders yet"
        message="Pip remembers the things that slip your mind."
        action={{ label: "Go to the timer", onPress: () => navigation.navigate("FocusTab") }}
      />
    </Screen>
  );
}
