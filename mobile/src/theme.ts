import type { TextStyle } from "react-native";

const lightColors = {
  background: "#FAF7F2",
  surface: "#FFFFFF",
  surfaceMuted: "#F0EBE3",
  divider: "#E8E2D8",
  text: "#1F2D2C",
  textSecondary: "#5B6B69",
  primary: "#0A7671",
  onPrimary: "#FFFFFF",
  accent: "#10A39D",
  primaryContainer: "#DDF3F0",
  break: "#F5A524",
  onBreak: "#3A2500",
  breakText: "#8A5300",
  breakContainer: "#FFF0D4",
  insight: "#5B4BC4",
  onInsight: "#FFFFFF",
  insightContainer: "#EDE9FD",
  error: "#B83A2E",
  onError: "#FFFFFF",
  errorContainer: "#FDE8E4",
  inverseSurface: "#1F2D2C",
  onInverseSurface: "#F1F6F5",
  inversePrimary: "#4FD8CE",
  switchThumb: "#FFFFFF",
  chartSelection: "#0A7671",
  scrim: "#0F181766",
  shadow: "#0F181733",
  transparent: "#00000000",
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: "#0F1817",
  surface: "#192625",
  surfaceMuted: "#233231",
  divider: "#2A3A38",
  text: "#F1F6F5",
  textSecondary: "#9FB2AF",
  primary: "#4FD8CE",
  onPrimary: "#06302D",
  accent: "#4FD8CE",
  primaryContainer: "#143835",
  break: "#FFBC4D",
  onBreak: "#3A2500",
  breakText: "#FFCB70",
  breakContainer: "#3A2D14",
  insight: "#BDB2FF",
  onInsight: "#1D1740",
  insightContainer: "#29244A",
  error: "#FF9C8F",
  onError: "#43120C",
  errorContainer: "#43221E",
  inverseSurface: "#F1F6F5",
  onInverseSurface: "#1F2D2C",
  inversePrimary: "#0A7671",
  switchThumb: "#F1F6F5",
  chartSelection: "#C4F7F2",
  scrim: "#000000A6",
  shadow: "#00000066",
  transparent: "#00000000",
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

/** A background color, with the color of the icons and emphasized text on it. */
export const tones = {
  surface: { container: "surface", content: "text" },
  muted: { container: "surfaceMuted", content: "textSecondary" },
  primary: { container: "primaryContainer", content: "primary" },
  break: { container: "breakContainer", content: "breakText" },
  insight: { container: "insightContainer", content: "insight" },
  error: { container: "errorContainer", content: "error" },
} as const satisfies Record<string, { container: ColorName; content: ColorName }>;

export type Tone = keyof typeof tones;

export const fontFamilies = {
  semiBold: "Nunito_600SemiBold",
  extraBold: "Nunito_800ExtraBold",
  black: "Nunito_900Black",
} as const;

export const typography = {
  clock: { fontFamily: fontFamilies.black, fontSize: 60, lineHeight: 72 },
  display: { fontFamily: fontFamilies.black, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fontFamilies.black, fontSize: 30, lineHeight: 38 },
  figure: { fontFamily: fontFamilies.black, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: fontFamilies.extraBold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: fontFamilies.extraBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  captionStrong: { fontFamily: fontFamilies.extraBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fontFamilies.extraBold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/**
 * Large type is already legible, so it scales less and its words still fit a narrow phone. Android
 * does the same: at a font scale of 2.0, 16 sp becomes 28 dp.
 */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  clock: 1,
  display: 1.2,
  title: 1.3,
  figure: 1.5,
  heading: 1.6,
  button: 1.6,
  rowTitle: 1.75,
  body: 1.75,
};

/** `md` separates cards, `lg` pads them, and `page` is the screen's side margin. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;

export const radius = { tile: 14, field: 16, card: 24, sheet: 32, full: 999 } as const;

export const sizes = {
  /** How far a list renders beyond the screen. Those rows mount before its first frame. */
  listDrawDistance: 200,
  touchTarget: 48,
  button: 56,
  fab: 60,
  maxContentWidth: 560,
  /** In a window below this height, pictures shrink and primary actions are pinned. */
  shortWindow: 640,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const springConfig = { duration: 250, dampingRatio: 0.85 } as const;
