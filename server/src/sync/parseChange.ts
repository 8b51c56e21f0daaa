import { z } from "zod";
import { profileSchema } from "../account/schemas.js";
import { uuidSchema } from "../schemas/primitives.js";
import { tombstoneSchema, userSchema } from "../schemas/rows.js";
import type { Collection, SyncedRow } from "./collection.js";
import { ownedCollections } from "./collections.js";

const profileChangeSchema = profileSchema.extend({
  id: uuidSchema,
  deletedAt: userSchema.shape.deletedAt,
});

const bareTombstoneSchema = tombstoneSchema.pick({ id: true, updatedAt: true, deletedAt: true });

// A compiled schema validates a batch several times faster.
const rowSchemas = new Map(
  ownedCollections.map(collection => [collection, z.compile(collection.schema)]),
);

function getField(change: unknown, field: string): unknown {
  return typeof change === "object" && change !== null ? Reflect.get(change, field) : undefined;
}

/** A change with deletedAt is a tombstone, whatever other fields it has. */
export function parseChange(
  collection: Collection,
  change: unknown,
): z.ZodSafeParseResult<SyncedRow> {
  const rowSchema = rowSchemas.get(collection);
  if (!rowSchema) return profileChangeSchema.safeParse(change);
  if (getField(change, "deletedAt") == null) return rowSchema.safeParse(change);
  // A whole row may have a field of the same name and another type, as AttackRun.status.
  const schema = collection.completionField ? tombstoneSchema : bareTombstoneSchema;
  return schema.safeParse(change);
}

/** The id that a rejection names, even when the change is invalid. */
export function getChangeId(change: unknown): string {
  const id = getField(change, "id");
  return typeof id === "string" ? id : "";
}
