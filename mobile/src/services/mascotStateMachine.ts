import type { MascotMood } from "./nativeViews";

/** The interface of mascot.riv, shared by the script that writes it and the views that play it. */
export const MASCOT_STATE_MACHINE = "Pip";

export const MASCOT_INPUTS = { level: "level", mood: "mood", celebrate: "celebrate" } as const;

/** The values of the `mood` input. */
export const MASCOT_MOOD_VALUES: Record<MascotMood, number> = { idle: 1, focus: 2, break: 3 };

export const CELEBRATION_DURATION_MS = 2000;

export const MASCOT_LEVELS = [1, 2, 3, 4, 5] as const;

export type MascotLevel = (typeof MASCOT_LEVELS)[number];

/** The state machine keeps its previous state for a level that it has no drawing of. */
export function clampMascotLevel(level: number): MascotLevel {
  return MASCOT_LEVELS.findLast(candidate => candidate <= level) ?? 1;
}

export function getLevelStateName(level: MascotLevel): string {
  return `level${level}`;
}

/** The artboard is blank until the state machine enters the state of a level. */
export function isLevelState(stateName: string): boolean {
  return MASCOT_LEVELS.map(getLevelStateName).includes(stateName);
}
