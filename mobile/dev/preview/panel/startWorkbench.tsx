import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { registerRootComponent } from "expo";

import { ThemeProvider } from "../../../src/contexts/ThemeContext";
import { Workbench } from "./Workbench";

export function startWorkbench(): void {
  const queryClient = new QueryClient();
  registerRootComponent(() => (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider appearance="system">
        <Workbench />
      </ThemeProvider>
    </QueryClientProvider>
  ));
}
