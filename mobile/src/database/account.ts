import type { User } from "../api/generated";
import type { Database } from "../services/database";
import { defineLocalValue } from "./localValue";
import { selectRows } from "./rows";

/** "expired": the token was refused, and the data waits for the same user to sign in again. */
export type AuthStatus = "signedOut" | "signedIn" | "expired";

export const authStatusValue = defineLocalValue<AuthStatus>("authStatus", "signedOut");

/** The database holds the data of one user at most. */
export function readUser(database: Database): User | null {
  return selectRows(database, "users")[0] ?? null;
}
