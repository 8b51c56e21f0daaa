import type { ReactNode } from "react";

import { formatSlotPeriod } from "../../domain/insightTexts";
import { useInsights } from "../../hooks/useInsights";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";

export function InsightsLink({ onPress }: { onPress(): void }): ReactNode {
  const bestSlot = useInsights().findings?.highSlots[0];
  return (
    <RowGroup tone="insight">
      <ListRow
        leading={<Icon name="sparkles" size={24} color="insight" />}
        title="Insights"
        subtitle={
          bestSlot
            ? `You focus best on ${formatSlotPeriod(bestSlot)}`
            : "Find out when you focus best"
        }
        trailingIcon="chevron-forward"
        onPress={onPress}
      />
    </RowGroup>
  );
}
