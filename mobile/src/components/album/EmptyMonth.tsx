import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { getMonthStart, type LocalDate } from "../../domain/dates";
import { formatDate } from "../../domain/format";
import { useCalendar } from "../../hooks/useCalendar";
import { EmptyState } from "../common/EmptyState";
import { EmptyAlbumPicture } from "./EmptyAlbumPicture";

export function EmptyMonth({ month }: { month: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const { today } = useCalendar();

  if (month !== getMonthStart(today)) {
    return (
      <EmptyState
        title={`No photos from ${formatDate(month, "MMMM")}`}
        message="Everything you did then still counts."
        picture={<EmptyAlbumPicture />}
      />
    );
  }
  return (
    <EmptyState
      title="Finish a routine and add a photo"
      picture={<EmptyAlbumPicture />}
      action={{
        label: "Go to today's plan",
        onPress: () => navigation.navigate("Tabs", { screen: "PlanTab" }),
      }}
    />
  );
}
