import { hash, verify } from "@node-rs/argon2";

// Keyboards encode the same accented letter in different ways, so passwords are normalized.

/** Argon2id with the library's defaults: 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

/** Without a hash it does the same work, so that timing does not reveal a missing account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize("NFKC"));
  await hashPassword(password);
  return false;
}
