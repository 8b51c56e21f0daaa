import { z } from "zod";
import { instantSchema } from "../schemas/primitives.js";
import type { Collection } from "./collection.js";
import { usersCollection } from "./collections.js";
import { toSnakeCase } from "./naming.js";

// The SQL fragments here are built from collection definitions, never from a request.

export interface Column {
  field: string;
  name: string;
  isInstant: boolean;
}

export function getTableName(collection: Collection): string {
  return toSnakeCase(collection.name);
}

export function getOwnerColumn(collection: Collection): string {
  return collection === usersCollection ? "id" : "user_id";
}

/** The columns that hold the fields of a row, without its owner. */
export function getColumns(collection: Collection): Column[] {
  return Object.entries(collection.schema.shape)
    .filter(([field]) => field !== "userId")
    .map(([field, schema]) => ({
      field,
      name: toSnakeCase(field),
      isInstant: field === "deletedAt" || unwrapSchema(schema) === instantSchema,
    }));
}

function unwrapSchema(schema: z.core.$ZodType): z.core.$ZodType {
  const isWrapper = schema instanceof z.ZodOptional || schema instanceof z.ZodNullable;
  return isWrapper ? unwrapSchema(schema.unwrap()) : schema;
}

function buildSelectItem({ field, name, isInstant }: Column): string {
  // PostgreSQL's own JSON format ends in "+00:00" and drops trailing zeros.
  const value = isInstant
    ? `to_char(stored.${name} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : `stored.${name}`;
  return `${value} AS "${field}"`;
}

function buildJsonObject(selectItems: string[]): string {
  return `(SELECT row_to_json(fields) FROM (SELECT ${selectItems.join(", ")}) fields)`;
}

/** An SQL expression for the API's JSON form of the table row that has the alias `stored`. */
export function buildRowJson(collection: Collection): string {
  const columns = getColumns(collection);
  if (collection === usersCollection) {
    const profileColumns = columns.filter(column => column.field !== "deletedAt");
    return buildJsonObject([...profileColumns.map(buildSelectItem), `NULL AS "deletedAt"`]);
  }
  const tombstoneFields = ["id", "updatedAt", "deletedAt", collection.completionField];
  const tombstoneColumns = columns.filter(column => tombstoneFields.includes(column.field));
  return `
    CASE WHEN stored.deleted_at IS NULL
      THEN ${buildJsonObject([...columns.map(buildSelectItem), `stored.user_id AS "userId"`])}
      ELSE json_strip_nulls(${buildJsonObject(tombstoneColumns.map(buildSelectItem))})
    END`;
}
