import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import type { ReactNode } from "react";

import { AddMediaProvider } from "../components/album/AddMediaProvider";
import { LevelUpDialog } from "../components/level/LevelUpDialog";
import { useTheme } from "../contexts/ThemeContext";
import { useAppSelector } from "../hooks/useStore";
import type { Theme } from "../theme";
import { AuthStack } from "./AuthStack";
import { RootStack } from "./RootStack";

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.break,
    },
  };
}

export function AppNavigator(): ReactNode {
  const theme = useTheme();
  const isSignedIn = useAppSelector(state => state.auth.status === "signedIn");

  return (
    <NavigationContainer theme={createNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      {isSignedIn ? (
        <AddMediaProvider>
          <RootStack />
          <LevelUpDialog />
        </AddMediaProvider>
      ) : (
        <AuthStack />
      )}
    </NavigationContainer>
  );
}
