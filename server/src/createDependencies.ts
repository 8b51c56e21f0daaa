import { createChatCompletionsModel } from "./ai/chatCompletionsModel.js";
import { createSmtpMailer } from "./auth/mailer.js";
import type { Config } from "./config.js";
import { createPool } from "./db/pool.js";
import type { AppDependencies } from "./dependencies.js";
import { DEFAULT_LIMITS } from "./limits.js";
import { createLogger } from "./logger.js";
import { ChangeFeed } from "./push/changeFeed.js";

export function createDependencies(
  config: Config,
  logger = createLogger(config.LOG_LEVEL),
): AppDependencies {
  const { AI_BASE_URL: baseUrl, AI_MODEL: model, AI_API_KEY: apiKey, SMTP_URL, MAIL_FROM } = config;
  return {
    pool: createPool(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE),
    changeFeed: new ChangeFeed(config.DATABASE_URL, logger),
    logger,
    limits: { ...DEFAULT_LIMITS, requestsPerMinute: config.REQUESTS_PER_MINUTE },
    mediaDirectory: config.MEDIA_DIRECTORY,
    trustedProxyCount: config.TRUST_PROXY,
    restoredAt: config.RESTORED_AT,
    languageModel:
      baseUrl && model ? createChatCompletionsModel({ baseUrl, model, apiKey }) : undefined,
    mailer: SMTP_URL && MAIL_FROM ? createSmtpMailer(SMTP_URL, MAIL_FROM) : undefined,
  };
}
