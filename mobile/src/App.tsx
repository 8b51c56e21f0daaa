import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { Nunito_900Black } from "@expo-google-fonts/nunito/900Black";
import { useFonts } from "expo-font";
import { useEffect, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StatusBar } from "react-native";

import { AppProviders } from "./AppProviders";
import { CrashFallback } from "./components/common/CrashFallback";
import { useServices } from "./contexts/ServicesContext";
import { useTheme } from "./contexts/ThemeContext";
import { useStoreMessage } from "./hooks/useStoreMessage";
import { AppNavigator } from "./navigation/AppNavigator";
import type { Runtime } from "./runtime";

function AppContent(): ReactNode {
  const { device } = useServices();
  const { isDark } = useTheme();
  useStoreMessage();
  useEffect(() => device.hideSplashScreen(), [device]);

  return (
    <>
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      <ErrorBoundary FallbackComponent={CrashFallback}>
        <AppNavigator />
      </ErrorBoundary>
    </>
  );
}

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Nunito_600SemiBold,
    Nunito_800ExtraBold,
    Nunito_900Black,
  });

  // The splash screen stays up meanwhile. After an error the text uses the system font.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders runtime={runtime}>
      <AppContent />
    </AppProviders>
  );
}
