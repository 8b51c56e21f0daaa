import { useQuery } from "@tanstack/react-query";

import { getAuthOptions } from "../api/generated";
import { useApi } from "./useApi";
import { useAppSelector } from "./useStore";

/** False until the server has said that it can send mail. */
export function useIsPasswordResetAvailable(): boolean {
  const client = useApi();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const { data } = useQuery({
    queryKey: ["authOptions"],
    queryFn: async ({ signal }) => (await getAuthOptions({ client, signal })).data,
    enabled: isOnline,
    retry: true,
  });
  return data?.passwordResetAvailable ?? false;
}
