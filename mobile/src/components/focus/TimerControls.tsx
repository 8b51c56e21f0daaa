import type { ReactNode } from "react";

import type { ActiveTimer } from "../../domain/timer";
import { useAppDispatch } from "../../hooks/useStore";
import { setSessionPaused, stopSession } from "../../store/timer";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";

export function TimerControls({ timer }: { timer: ActiveTimer }): ReactNode {
  const dispatch = useAppDispatch();
  const { isPaused } = timer.countdown;

  return (
    <ButtonRow growingIndex={0}>
      <Button
        label={isPaused ? "Resume" : "Pause"}
        icon={isPaused ? "play" : "pause"}
        variant={timer.phase === "break" ? "break" : "primary"}
        onPress={() => dispatch(setSessionPaused(!isPaused))}
      />
      <Button
        label="Stop"
        icon="stop"
        variant="secondary"
        onPress={() => dispatch(stopSession())}
      />
    </ButtonRow>
  );
}
