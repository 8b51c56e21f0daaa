import type { User } from "../api/generated";
import { readUser } from "../database/account";
import { useLocalQuery } from "./useLocalQuery";

/** The user whose data is on the phone. Null when signed out, but not when the token expired. */
export function useUser(): User | null {
  return useLocalQuery(["user"], ["users"], readUser);
}
