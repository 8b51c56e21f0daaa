import type { ReactNode } from "react";

import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { formatDuration } from "../../domain/format";
import type { SessionHistory } from "../../domain/insights";
import { describeCompletionRate } from "../../domain/insightTexts";
import { useAppDispatch } from "../../hooks/useStore";
import { updateProfile } from "../../store/settings";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";

interface BestLengthCardProps {
  history: SessionHistory;
  minutes: number;
  /** The user's session length. */
  defaultMinutes: number;
}

export function BestLengthCard({
  history,
  minutes,
  defaultMinutes,
}: BestLengthCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const totals = history.lengths.find(length => length.plannedMinutes === minutes);
  const duration = formatDuration(minutes);

  function adoptLength(): void {
    if (!dispatch(updateProfile({ focusMinutes: minutes }))) return;
    showSnackbar({
      text: `Sessions now last ${duration}`,
      action: {
        label: "Undo",
        onPress: () => dispatch(updateProfile({ focusMinutes: defaultMinutes })),
      },
    });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="timer-outline" />}
        overline="Best session length"
        title={totals ? `${duration} · ${describeCompletionRate(totals)}` : duration}
      />
      {minutes !== defaultMinutes && (
        <ListRow
          title={`Make ${duration} my default`}
          titleColor="primary"
          trailingIcon="chevron-forward"
          onPress={adoptLength}
        />
      )}
    </RowGroup>
  );
}
