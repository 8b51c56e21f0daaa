import { createAction, isAnyOf } from "@reduxjs/toolkit";

import type { PermissionName, PermissionStatus } from "../services/permissions";
import { foregroundChanged } from "./deviceSlice";
import type { AppThunk, StartListening } from "./types";

export const permissionRequested = createAction("permissions/requested");

export function requestPermission(name: PermissionName): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, _getState, { services }) => {
    const status = await services.permissions.requestPermission(name);
    dispatch(permissionRequested());
    return status;
  };
}

export function addPermissionListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(permissionRequested, foregroundChanged),
    effect: (_action, { extra }) =>
      extra.queryClient.invalidateQueries({ queryKey: ["permission"] }),
  });
}
