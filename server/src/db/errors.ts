import pg from "pg";
import { hasErrorCode } from "../errorCodes.js";

/** SQLSTATE classes: connection exception, rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;
const FOREIGN_KEY_VIOLATION = "23503";
const NETWORK_ERROR_CODES = [
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
];
/** node-postgres gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|Query read timeout|timeout exceeded when trying to connect)/;

/** Whether the same query can succeed later, as after a database restart. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE.test(error.code ?? "");
  if (hasErrorCode(error, ...NETWORK_ERROR_CODES)) return true;
  return error instanceof Error && CONNECTION_ERROR_MESSAGE.test(error.message);
}

/** Whether a write referenced a user that a concurrent request deleted. */
export function isMissingUserError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION &&
    error.constraint?.endsWith("_user_id_fkey") === true
  );
}
