import { useEffect } from "react";

import { useServices } from "../contexts/ServicesContext";

/** Keeps the screen on while `isActive`. */
export function useKeepAwake(isActive: boolean): void {
  const { device } = useServices();
  useEffect(() => (isActive ? device.keepScreenAwake() : undefined), [device, isActive]);
}
