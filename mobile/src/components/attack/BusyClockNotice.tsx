import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useActiveRun } from "../../hooks/useRun";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { stopSession } from "../../store/timer";
import { Notice } from "../common/Notice";

/** Names the timer that keeps a new run from starting, if there is one. */
export function BusyClockNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const activeRun = useActiveRun();
  const isFocusing = useAppSelector(state => state.timer.current.phase === "focus");

  if (activeRun) {
    return (
      <Notice
        icon="timer"
        title="One timer at a time"
        message={`“${activeRun.title}” is still running.`}
        action={{ label: "Go to it", onPress: () => navigation.navigate("Run") }}
      />
    );
  }
  if (!isFocusing) return null;
  return (
    <Notice
      icon="timer"
      title="One timer at a time"
      message="A focus session is running. If you stop it, its minutes still count."
      action={{ label: "Stop the session", onPress: () => dispatch(stopSession()) }}
    />
  );
}
