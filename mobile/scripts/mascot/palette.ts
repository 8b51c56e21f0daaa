import type { MascotLevel } from "../../src/services/mascotStateMachine";
import type { Color } from "../scene/types";

export const COLORS = {
  white: "#FFFFFF",
  shadow: "#000000",
  face: "#33262A",
  cheek: "#FF6F85",
  tongue: "#FF8593",
  stem: "#2C8A57",
  leafDark: "#3BA768",
  leafMedium: "#49B872",
  leafLight: "#5CC47F",
  petal: "#FFD95A",
  flowerCenter: "#F59B23",
  crown: "#FFCB45",
  gold: "#FFC83D",
  coral: "#FF8A63",
  violet: "#8C7CF0",
  teal: "#13B3AC",
  tealDark: "#0B7F7A",
  tealPale: "#DDF3F0",
};

export interface SkinColors {
  highlight: Color;
  body: Color;
  limb: Color;
}

/** Pip ripens from green to red. */
export const SKIN_COLORS: Record<MascotLevel, SkinColors> = {
  1: { highlight: "#D8F2B4", body: "#9ED67A", limb: "#7DBE5E" },
  2: { highlight: "#F3F3A6", body: "#CFDD6B", limb: "#B2C24F" },
  3: { highlight: "#FFE0A0", body: "#FFB457", limb: "#F0993A" },
  4: { highlight: "#FFBE9E", body: "#FF8A63", limb: "#EE6E48" },
  5: { highlight: "#FF9D8C", body: "#F5554A", limb: "#D93F3A" },
};
