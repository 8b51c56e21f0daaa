import { z } from "zod";
import { instantSchema, uuidSchema } from "../schemas/primitives.js";
import { tombstoneSchema } from "../schemas/rows.js";
import { collections, usersCollection } from "./collections.js";

const MAX_CHANGES_PER_REQUEST = 500;
export const MAX_ROWS_PER_RESPONSE = 2_000;

const syncCursorSchema = z.int().min(0);

const syncChangesSchema = z
  .object(
    Object.fromEntries(
      collections.map(collection => {
        const { name, schema } = collection;
        const item = collection === usersCollection ? schema : z.union([schema, tombstoneSchema]);
        return [name, z.array(item).optional()];
      }),
    ),
  )
  .meta({ id: "SyncChanges" });

export const syncRequestSchema = z
  .object({ syncCursor: syncCursorSchema, changes: syncChangesSchema })
  .meta({ id: "SyncRequest" });

function countChanges(changes: Partial<Record<string, unknown[]>>): number {
  return Object.values(changes).reduce((count, rows = []) => count + rows.length, 0);
}

/** What the server requires of the request as a whole. Each change is then validated alone. */
export const syncEnvelopeSchema = z.object({
  syncCursor: syncCursorSchema,
  changes: z
    .partialRecord(z.enum(collections.map(({ name }) => name)), z.array(z.unknown()))
    .refine(
      changes => countChanges(changes) <= MAX_CHANGES_PER_REQUEST,
      `Must hold at most ${MAX_CHANGES_PER_REQUEST} changes`,
    )
    .default({}),
});

const rejectedChangeSchema = z
  .object({
    collection: z.enum(collections.map(({ name }) => name)),
    id: z.string(),
    code: z.enum(["stale", "invalid", "limit_exceeded"]),
    storedRow: z.union([...collections.map(({ schema }) => schema), tombstoneSchema, z.null()]),
  })
  .meta({ id: "RejectedChange" });

export const syncResponseSchema = z
  .object({
    syncCursor: syncCursorSchema,
    hasMore: z.boolean(),
    changes: syncChangesSchema,
    rejectedChanges: z.array(rejectedChangeSchema),
    restoredAt: instantSchema.optional().meta({
      description:
        "When the database was last restored from a backup. A client that sees a later value than before sends all of its rows again.",
    }),
  })
  .meta({ id: "SyncResponse" });

export const pageQuerySchema = z.object({
  cursor: uuidSchema.optional().meta({ description: "nextCursor of the previous page." }),
  limit: z.coerce.number().int().min(1).max(MAX_ROWS_PER_RESPONSE).default(200),
});

export const idParamsSchema = z.object({ id: uuidSchema });

export type SyncEnvelope = z.infer<typeof syncEnvelopeSchema>;
export type RejectedChange = z.infer<typeof rejectedChangeSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
