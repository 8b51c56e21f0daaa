import { z } from "zod";

import type { AppConfig } from "../index";

const TILE_PLACEHOLDERS = ["{z}", "{x}", "{y}"];

function createUrlSchema(isDevelopment: boolean): z.ZodURL {
  return isDevelopment
    ? z.url({ protocol: /^https?$/, error: "must be an http:// or https:// URL" })
    : z.url({ protocol: /^https$/, error: "must be an https:// URL in a release build" });
}

/** A variable with nothing after its `=` counts as unset. */
function allowUnset(schema: z.ZodType<string>): z.ZodType<string | undefined> {
  return z.preprocess(value => (value === "" ? undefined : value), schema.optional());
}

function createConfigSchema(isDevelopment: boolean): z.ZodType<AppConfig> {
  const urlSchema = createUrlSchema(isDevelopment);
  const tileUrlSchema = urlSchema.refine(
    url => TILE_PLACEHOLDERS.every(placeholder => url.includes(placeholder)),
    "must contain {z}, {x} and {y}",
  );

  return z
    .object({
      API_BASE_URL: urlSchema,
      MAP_TILE_URL: allowUnset(tileUrlSchema),
      MAP_TILE_ATTRIBUTION: allowUnset(z.string()),
    })
    .refine(variables => !variables.MAP_TILE_URL || variables.MAP_TILE_ATTRIBUTION, {
      path: ["MAP_TILE_ATTRIBUTION"],
      error: "is required when MAP_TILE_URL is set",
    })
    .transform(({ API_BASE_URL, MAP_TILE_URL, MAP_TILE_ATTRIBUTION }) => ({
      apiBaseUrl: API_BASE_URL.replace(/\/+$/, ""),
      mapTiles:
        MAP_TILE_URL && MAP_TILE_ATTRIBUTION
          ? { urlTemplate: MAP_TILE_URL, attribution: MAP_TILE_ATTRIBUTION }
          : null,
    }));
}

/** Validates the variables that react-native-config compiled in from `.env`. */
export function parseConfig(variables: unknown, options: { isDevelopment: boolean }): AppConfig {
  const result = createConfigSchema(options.isDevelopment).safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(issue => `${issue.path.join(".")} ${issue.message}`);
  throw new Error(`Invalid mobile/.env: ${problems.join("; ")}. Correct it and rebuild the app.`);
}
