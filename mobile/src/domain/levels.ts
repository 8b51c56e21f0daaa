/** The completion count at which each level starts; index 0 is level 1. */
const LEVEL_THRESHOLDS = [0, 10, 30, 60, 100];

export interface LevelProgress {
  completionCount: number;
  level: number;
  /** Null at the top level. */
  completionsToNextLevel: number | null;
  /** Progress through the current level, 0 to 1. */
  fraction: number;
}

export function getLevelProgress(completionCount: number): LevelProgress {
  const reachedThresholds = LEVEL_THRESHOLDS.filter(threshold => threshold <= completionCount);
  const level = reachedThresholds.length;
  const levelStart = Math.max(...reachedThresholds);
  const nextLevelStart = LEVEL_THRESHOLDS[level];
  if (nextLevelStart === undefined) {
    return { completionCount, level, completionsToNextLevel: null, fraction: 1 };
  }
  return {
    completionCount,
    level,
    completionsToNextLevel: nextLevelStart - completionCount,
    fraction: (completionCount - levelStart) / (nextLevelStart - levelStart),
  };
}
