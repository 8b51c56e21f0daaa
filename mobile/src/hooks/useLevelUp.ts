import { useState } from "react";

import { useServices } from "../contexts/ServicesContext";
import { celebratedLevelValue } from "../database/album";
import { markLevelCelebrated } from "../store/level";
import { useLevel } from "./useLevel";
import { useActiveRun } from "./useRun";
import { useAppDispatch, useAppSelector } from "./useStore";

interface LevelUp {
  /** It starts only in the foreground, and gives way while a run waits for an answer. */
  isDue: boolean;
  /** Records that the user has seen it, so that a relaunch does not show it again. */
  markShown(): void;
  dismiss(): void;
}

export function useLevelUp(): LevelUp {
  const dispatch = useAppDispatch();
  const { database } = useServices();
  const level = useLevel();
  const run = useActiveRun();
  const isInForeground = useAppSelector(state => state.device.isInForeground);
  const [dismissedLevel, setDismissedLevel] = useState(() => celebratedLevelValue.read(database));
  const [shownLevel, setShownLevel] = useState(dismissedLevel);
  const isRunAsking = run !== null && run.phase !== "running";

  return {
    isDue: level > dismissedLevel && (isInForeground || level === shownLevel) && !isRunAsking,
    markShown() {
      setShownLevel(level);
      dispatch(markLevelCelebrated(level));
    },
    dismiss: () => setDismissedLevel(level),
  };
}
