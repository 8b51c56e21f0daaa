import type pg from "pg";
import { createSharedLimiter } from "../http/sharedLimiter.js";
import type { Limits } from "../limits.js";
import { verifyPassword } from "./passwords.js";
import type { Credentials } from "./schemas.js";

export interface VerifiedAccount {
  userId: string;
  passwordHash: string;
}

/** Resolves to undefined for an unknown email and for a wrong password alike. */
export type CredentialVerifier = (
  credentials: Credentials,
  clientAddress: string,
) => Promise<VerifiedAccount | undefined>;

export function createCredentialVerifier(pool: pg.Pool, limits: Limits): CredentialVerifier {
  const addressLimiter = createSharedLimiter(pool, limits, "signInsPerAddress");
  const pairLimiter = createSharedLimiter(pool, limits, "passwordFailuresPerEmailAndAddress");
  const emailLimiter = createSharedLimiter(pool, limits, "passwordFailuresPerEmail");

  return async ({ email, password }, clientAddress) => {
    // An attempt counts before it is checked, so that concurrent guesses cannot exceed the limit.
    const pairKey = `${clientAddress} ${email}`;
    await addressLimiter.consume(clientAddress);
    await pairLimiter.consume(pairKey);
    await emailLimiter.consume(email);

    const { rows } = await pool.query<VerifiedAccount>(
      `SELECT id AS "userId", password_hash AS "passwordHash" FROM users WHERE auth_subject = $1`,
      [email],
    );
    const [account] = rows;
    if (!(await verifyPassword(account?.passwordHash, password))) return undefined;

    await Promise.all([pairLimiter.reset(pairKey), emailLimiter.reset(email)]);
    return account;
  };
}
