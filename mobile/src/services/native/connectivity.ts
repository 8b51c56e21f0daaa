import NetInfo from "@react-native-community/netinfo";

import type { Connectivity } from "../connectivity";

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google host on iOS. A failed request tells us as much.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange: handler => NetInfo.addEventListener(state => handler(state.isConnected !== false)),
  };
}
