import type pg from "pg";
import type { Logger } from "pino";
import type { LanguageModel } from "./ai/languageModel.js";
import type { Mailer } from "./auth/mailer.js";
import type { Limits } from "./limits.js";
import type { ChangeFeed } from "./push/changeFeed.js";

/** Everything that the routes use. An entry point constructs it. */
export interface AppDependencies {
  pool: pg.Pool;
  changeFeed: ChangeFeed;
  logger: Logger;
  limits: Limits;
  mediaDirectory: string;
  trustedProxyCount: number;
  /** When the database was last restored from a backup. Sync passes it on to the phones. */
  restoredAt?: string;
  /** Without one, the AI routes answer 503. */
  languageModel?: LanguageModel;
  /** Without one, password reset is not offered. */
  mailer?: Mailer;
}
