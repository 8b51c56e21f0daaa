import * as rows from "../schemas/rows.js";
import type { Collection } from "./collection.js";
import { findPlaceRemindersOverLimit } from "./placeReminderLimit.js";

/** The profile. It has no tombstone, and account/users.ts writes it. */
export const usersCollection: Collection<rows.User> = { name: "users", schema: rows.userSchema };

export const insightsCollection: Collection<rows.Insight> = {
  name: "insights",
  schema: rows.insightSchema,
  isPullOnly: true,
  replaceCondition: "true",
};

export const albumItemsCollection: Collection<rows.AlbumItem> = {
  name: "albumItems",
  schema: rows.albumItemSchema,
  isPullOnly: true,
  // An item is immutable, and its deletion is final.
  replaceCondition: "stored.deleted_at IS NULL AND excluded.deleted_at IS NOT NULL",
};

/** The collections whose rows belong to a user. Sync, GET, PUT and export follow from an entry. */
export const ownedCollections: Collection[] = [
  { name: "focusSessions", schema: rows.focusSessionSchema, completionField: "status" },
  { name: "goals", schema: rows.goalSchema },
  { name: "tasks", schema: rows.taskSchema, completionField: "done" },
  { name: "routines", schema: rows.routineSchema },
  { name: "attackRuns", schema: rows.attackRunSchema },
  { name: "attackBlocks", schema: rows.attackBlockSchema },
  { name: "reminders", schema: rows.reminderSchema, findIdsOverLimit: findPlaceRemindersOverLimit },
  {
    name: "reminderFires",
    schema: rows.reminderFireSchema,
    // A confirmed fire outranks an unconfirmed one, whichever is later.
    replaceCondition: `
      CASE WHEN (stored.state = 'confirmed') <> (excluded.state = 'confirmed')
        THEN excluded.state = 'confirmed'
        ELSE excluded.updated_at > stored.updated_at
      END`,
  },
  insightsCollection,
  albumItemsCollection,
];

export const collections: Collection[] = [usersCollection, ...ownedCollections];
