import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";

import { useServices } from "../../contexts/ServicesContext";

/** Whether the app is in the foreground and the enclosing screen, if there is one, is focused. */
export function useIsOnScreen(): boolean {
  const { device } = useServices();
  // React Navigation's useIsFocused throws outside a navigator.
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        device.onForegroundChange(onChange),
        navigation?.addListener("focus", onChange),
        navigation?.addListener("blur", onChange),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
    },
    [device, navigation],
  );

  return useSyncExternalStore(
    subscribe,
    () => device.isInForeground() && (navigation?.isFocused() ?? true),
  );
}
