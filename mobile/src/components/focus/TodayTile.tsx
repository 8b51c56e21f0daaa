import type { ReactNode } from "react";

import { formatDuration } from "../../domain/format";
import { useTodayFocus } from "../../hooks/useStats";
import { StatTile } from "../common/StatTile";

export function TodayTile({ onPress }: { onPress(): void }): ReactNode {
  const { minutes } = useTodayFocus();
  return <StatTile label="Today" value={formatDuration(minutes)} onPress={onPress} />;
}
