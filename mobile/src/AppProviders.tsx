import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { SnackbarProvider } from "./components/common/SnackbarProvider";
import { ServicesContext } from "./contexts/ServicesContext";
import { ThemeProvider } from "./contexts/ThemeContext";
import { useAppSelector } from "./hooks/useStore";
import type { Runtime } from "./runtime";

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

function StoredThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useAppSelector(state => state.interface.appearance);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={runtime.services}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StoredThemeProvider>
                <SnackbarProvider>{children}</SnackbarProvider>
              </StoredThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
