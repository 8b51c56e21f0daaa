import type { ReactNode } from "react";

import { EmptyState } from "../../components/common/EmptyState";
import { Screen } from "../../components/common/Screen";
import { SyncIndicator } from "../../components/common/SyncIndicator";
import { TabHeader } from "../../components/common/TabHeader";
import type { AlbumStackParamList, TabScreenProps } from "../../navigation/routes";

export function AlbumScreen({
  navigation,
}: TabScreenProps<AlbumStackParamList, "Album">): ReactNode {
  return (
    <Screen
      header={
        <TabHeader title="Album">
          <SyncIndicator />
        </TabHeader>
      }>
      <EmptyState
        title="Finish a routine and add a photo"
        message="Your finished things gather here, month by month."
        action={{ label: "Go to today's plan", onPress: () => navigation.navigate("PlanTab") }}
      />
    </Screen>
  );
}
