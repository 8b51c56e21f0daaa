import type { ApiClient } from "../api/client";
import type { AppThunk } from "../store/types";
import { useAppDispatch } from "./useStore";

const getApi: AppThunk<ApiClient> = (_dispatch, _getState, { api }) => api;

/** The `client` option of the generated API functions. */
export function useApi(): ApiClient {
  return useAppDispatch()(getApi);
}
