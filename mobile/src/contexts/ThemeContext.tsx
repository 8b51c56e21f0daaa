import { createContext, useContext, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { configureFonts, DefaultTheme, PaperProvider, type MD3Theme } from "react-native-paper";

import { darkTheme, fontFamilies, lightTheme, type Theme } from "../theme";

interface ThemeProviderProps {
  appearance: "system" | "light" | "dark";
  children: ReactNode;
}

const ThemeContext = createContext<Theme>(lightTheme);

function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.semiBold, fontWeight: "normal", letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      surfaceVariant: colors.surfaceMuted,
      outlineVariant: colors.divider,
      inverseOnSurface: colors.onInverseSurface,
    },
  };
}

const lightPaperTheme = createPaperTheme(lightTheme);
const darkPaperTheme = createPaperTheme(darkTheme);

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <PaperProvider theme={isDark ? darkPaperTheme : lightPaperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
