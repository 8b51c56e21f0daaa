import path from "node:path";
import { z } from "zod";
import { DEFAULT_LIMITS } from "./limits.js";
import { StartupError } from "./startup.js";

const databaseSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// URL" }),
});

const configSchema = databaseSchema
  .extend({
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    MEDIA_DIRECTORY: z
      .string({ error: "must be the directory for photos and videos" })
      .transform(directory => path.resolve(directory)),
    TRUST_PROXY: z.coerce
      .number({ error: "must be the number of reverse proxies in front of the server" })
      .int()
      .min(0)
      .default(0),
    REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(DEFAULT_LIMITS.requestsPerMinute),
    RESTORED_AT: z.iso
      .datetime({ offset: true, error: "must be an instant such as 2027-01-11T09:00:00Z" })
      // Phones ignore an instant before the last one they saw, so a future one would hide restores.
      .refine(instant => Date.parse(instant) <= Date.now(), "must not be in the future")
      .transform(instant => new Date(instant).toISOString())
      .optional(),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
    AI_BASE_URL: z.url({ protocol: /^https?$/, error: "must be an http(s):// URL" }).optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp(s):// URL" }).optional(),
    MAIL_FROM: z.string().optional(),
  })
  .refine(config => !config.AI_BASE_URL || config.AI_MODEL, {
    path: ["AI_MODEL"],
    error: "must be set when AI_BASE_URL is",
  })
  .refine(config => !config.SMTP_URL || config.MAIL_FROM, {
    path: ["MAIL_FROM"],
    error: "must be set when SMTP_URL is",
  });

export type Config = z.infer<typeof configSchema>;

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

/** An empty variable counts as unset. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const messages = result.error.issues.map(issue => `${issue.path.join(".")}: ${issue.message}`);
  throw new StartupError(`Invalid configuration. ${messages.join("; ")}.`);
}
