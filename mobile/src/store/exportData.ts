import { getAuthHeaders } from "../api/client";
import { requestSync } from "./sync";
import type { AppThunk } from "./types";

/** Syncs first, so that the archive holds this phone's latest changes, then shares it. */
export function exportData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    await dispatch(requestSync());
    await services.files.downloadAndShare({
      url: `${services.config.apiBaseUrl}/v1/me/export`,
      headers: await getAuthHeaders(services),
      fileName: `focus-routine-${getState().device.calendar.today}.zip`,
      mimeType: "application/zip",
    });
  };
}
