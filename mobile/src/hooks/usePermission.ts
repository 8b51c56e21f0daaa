import { useQuery } from "@tanstack/react-query";

import { useServices } from "../contexts/ServicesContext";
import type { PermissionName, PermissionStatus } from "../services/permissions";
import { requestPermission } from "../store/permissions";
import { useAppDispatch } from "./useStore";

export interface Permission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  request(): Promise<PermissionStatus>;
  openSettings(): void;
}

/** The status is read again after each request and whenever the app returns to the foreground. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const dispatch = useAppDispatch();
  const { data: status } = useQuery({
    queryKey: ["permission", name],
    queryFn: () => permissions.getStatus(name),
  });
  return {
    status,
    request: () => dispatch(requestPermission(name)),
    openSettings: () => void permissions.openSettings(name),
  };
}
