import type { z } from "zod";
import type { Queryable } from "../db/pool.js";
import type { Tombstone } from "../schemas/rows.js";

/** What a live row and a tombstone have in common. */
export type SyncedRow = {
  id: string;
  updatedAt: string;
  deletedAt?: string | null;
};

/**
 * A kind of synced row. Its table is `name` in snake case, and has one column per field of
 * `schema`, also in snake case.
 */
export interface Collection<Row extends SyncedRow = SyncedRow> {
  name: string;
  schema: z.ZodType<Row> & Pick<z.ZodObject, "shape">;
  /** The server creates the rows; clients only pull them. */
  isPullOnly?: boolean;
  /**
   * The field that decides whether a row counts as a completion. A tombstone keeps it, and the
   * table has the columns is_completion and was_completion.
   */
  completionField?: keyof Tombstone;
  /** SQL that decides whether `excluded` replaces `stored`. By default the later edit does. */
  replaceCondition?: string;
  /** Returns the ids of the `rows` that would exceed a limit. Runs under the user's row lock. */
  findIdsOverLimit?(client: Queryable, userId: string, rows: SyncedRow[]): Promise<string[]>;
}
