import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "../contexts/ServicesContext";
import type { Coordinates } from "../domain/mapCamera";
import { usePermission } from "./usePermission";

/** Asks for the permission if it must. Its data is null when the user refuses. */
export function useCurrentLocation(): UseMutationResult<Coordinates | null, Error, void> {
  const { location } = useServices();
  const permission = usePermission("locationWhenInUse");
  return useMutation({
    mutationFn: async () =>
      (await permission.request()) === "granted" ? location.getCurrentCoordinates() : null,
  });
}
