import { useState, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { ActiveRunPanel } from "../../components/attack/ActiveRunPanel";
import { TimeAttackTile } from "../../components/attack/TimeAttackTile";
import { ButtonRow } from "../../components/common/ButtonRow";
import { NotificationPermissionNotice } from "../../components/common/NotificationPermissionNotice";
import { Screen } from "../../components/common/Screen";
import { BreakNotice } from "../../components/focus/BreakNotice";
import { CycleProgress } from "../../components/focus/CycleProgress";
import { FocusHeader } from "../../components/focus/FocusHeader";
import { FocusTask } from "../../components/focus/FocusTask";
import { IdleNotice } from "../../components/focus/IdleNotice";
import { ParkThoughtButton } from "../../components/focus/ParkThoughtButton";
import { SessionLengthSheet } from "../../components/focus/SessionLengthSheet";
import { StartControls } from "../../components/focus/StartControls";
import { TimerControls } from "../../components/focus/TimerControls";
import { TimerDial } from "../../components/focus/TimerDial";
import { TodayTile } from "../../components/focus/TodayTile";
import { useKeepAwake } from "../../hooks/useKeepAwake";
import { useNextTask } from "../../hooks/useNextTask";
import { useActiveRun } from "../../hooks/useRun";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useUser } from "../../hooks/useUser";
import type { FocusStackParamList, TabScreenProps } from "../../navigation/routes";
import { ensureTaskStored } from "../../store/tasks";
import { startSession } from "../../store/timer";
import { sizes } from "../../theme";

export function FocusScreen({
  navigation,
  route,
}: TabScreenProps<FocusStackParamList, "Focus">): ReactNode {
  const dispatch = useAppDispatch();
  const user = useUser();
  const timer = useAppSelector(state => state.timer.current);
  const run = useActiveRun();
  const [pickedMinutes, setPickedMinutes] = useState<number | null>(null);
  const [isLengthSheetVisible, setIsLengthSheetVisible] = useState(false);
  const nextTask = useNextTask(route.params?.taskId);
  const { height, fontScale } = useWindowDimensions();
  useKeepAwake(timer.phase !== "idle" && !timer.countdown.isPaused);

  if (!user) return null;
  const nextSessionMinutes = pickedMinutes ?? nextTask.minutes ?? user.focusMinutes;

  function startTimer(focusMinutes: number): void {
    if (nextTask.task && !dispatch(ensureTaskStored(nextTask.task))) return;
    dispatch(startSession({ focusMinutes, taskId: nextTask.task?.id }));
    setPickedMinutes(null);
    setIsLengthSheetVisible(false);
  }

  // Where the ring and the cards fill the window, the controls would be scrolled out of view.
  const areControlsPinned = height / fontScale < sizes.shortWindow;
  const controls =
    timer.phase === "idle" ? (
      <StartControls
        minutes={nextSessionMinutes}
        onStart={() => startTimer(nextSessionMinutes)}
        onChangeLength={() => setIsLengthSheetVisible(true)}
      />
    ) : (
      <TimerControls timer={timer} />
    );

  function renderTimer(): ReactNode {
    return (
      <>
        <TimerDial timer={timer} nextSessionMinutes={nextSessionMinutes} />
        <CycleProgress timer={timer} />
        {timer.phase === "break" && <BreakNotice timer={timer} />}
        <FocusTask
          timer={timer}
          nextTask={nextTask.task}
          onPick={taskId => navigation.setParams({ taskId })}
        />
        {!areControlsPinned && controls}
        {timer.phase === "idle" && (
          <>
            <IdleNotice />
            <ButtonRow>
              <TodayTile onPress={() => navigation.navigate("Stats", { segment: "day" })} />
              <TimeAttackTile />
            </ButtonRow>
          </>
        )}
      </>
    );
  }

  return (
    <Screen header={<FocusHeader />} footer={areControlsPinned && !run && controls}>
      {run ? <ActiveRunPanel run={run} /> : renderTimer()}
      <NotificationPermissionNotice
        isNeeded={timer.phase === "focus"}
        reason="Pip can tell you when time is up, even with your phone locked."
        consequence="The timer keeps running, but you won't hear it end outside the app."
      />
      <ParkThoughtButton isShown={timer.phase === "focus" || run !== null} />
      <SessionLengthSheet
        isVisible={isLengthSheetVisible}
        minutes={nextSessionMinutes}
        defaultMinutes={user.focusMinutes}
        onMinutesChange={setPickedMinutes}
        onStart={startTimer}
        onClose={() => setIsLengthSheetVisible(false)}
      />
    </Screen>
  );
}
