import type {
  AlbumItem,
  AttackBlock,
  AttackRun,
  FocusSession,
  Goal,
  Insight,
  Reminder,
  ReminderFire,
  Routine,
  Task,
  Tombstone,
  User,
} from "../api/generated";

export interface RowTypes {
  users: User;
  focusSessions: FocusSession;
  goals: Goal;
  tasks: Task;
  routines: Routine;
  attackRuns: AttackRun;
  attackBlocks: AttackBlock;
  reminders: Reminder;
  reminderFires: ReminderFire;
  insights: Insight;
  albumItems: AlbumItem;
}

export type Collection = keyof RowTypes;
export type StoredRow = RowTypes[Collection] | Tombstone;

/** These are created by their own routes. The phone pushes all others. */
const PULL_ONLY_COLLECTIONS = ["insights", "albumItems"] as const;

export type WritableCollection = Exclude<Collection, (typeof PULL_ONLY_COLLECTIONS)[number]>;

export const TABLE_NAMES: Record<Collection, string> = {
  users: "users",
  focusSessions: "focus_sessions",
  goals: "goals",
  tasks: "tasks",
  routines: "routines",
  attackRuns: "attack_runs",
  attackBlocks: "attack_blocks",
  reminders: "reminders",
  reminderFires: "reminder_fires",
  insights: "insights",
  albumItems: "album_items",
};

export const COLLECTIONS = Object.keys(TABLE_NAMES) as Collection[];

export const WRITABLE_COLLECTIONS = COLLECTIONS.filter(
  collection => !PULL_ONLY_COLLECTIONS.some(name => name === collection),
);
