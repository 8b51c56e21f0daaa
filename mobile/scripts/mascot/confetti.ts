import type { SceneNode } from "../scene/types";
import { COLORS } from "./palette";

const COLOR_CYCLE = [COLORS.teal, COLORS.gold, COLORS.violet, COLORS.cheek] as const;

/** Behind Pip's body, where every piece is hidden before the burst. */
export const CONFETTI_ORIGIN = { x: 100, y: 115 };

/** The highest point of each piece's flight. */
const APEXES = [
  { x: 14, y: 92 },
  { x: 186, y: 88 },
  { x: 18, y: 48 },
  { x: 182, y: 42 },
  { x: 34, y: 22 },
  { x: 166, y: 18 },
  { x: 56, y: 10 },
  { x: 142, y: 9 },
  { x: 40, y: 52 },
  { x: 160, y: 50 },
];

export const CONFETTI_PIECES = APEXES.map((apex, index) => ({
  name: `confetti${index + 1}`,
  apex,
  color: COLOR_CYCLE[index % COLOR_CYCLE.length] ?? COLORS.gold,
}));

export const CONFETTI: SceneNode = {
  name: "confetti",
  opacity: 0,
  children: CONFETTI_PIECES.map(({ name, color }) => ({
    name,
    ...CONFETTI_ORIGIN,
    path: "M-2.5 0 L2.5 0",
    stroke: { color, width: 4 },
  })),
};
