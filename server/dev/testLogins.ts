import { signUp } from "../src/auth/sessions.js";
import type { AppDependencies } from "../src/dependencies.js";
import type { SyncedRow } from "../src/sync/collection.js";
import { ownedCollections } from "../src/sync/collections.js";
import { writeRows } from "../src/sync/writeRows.js";
import { seedSampleAlbum } from "./sampleAlbum.js";
import { createSampleCalendar } from "./sampleCalendar.js";
import {
  buildSampleFires,
  buildSampleGoal,
  buildSampleReminders,
  buildSampleRoutines,
  buildSampleSessions,
  buildSampleTasks,
} from "./sampleHistory.js";

const PASSWORD = "focus-routine";
const FULL_LOGIN = { label: "Test account", email: "test@example.com", password: PASSWORD };
const EMPTY_LOGIN = { label: "Empty account", email: "empty@example.com", password: PASSWORD };

export const TEST_LOGINS = [FULL_LOGIN, EMPTY_LOGIN];

/** Creates the accounts that do not exist. One that exists keeps its data. */
export async function createTestLogins(dependencies: AppDependencies): Promise<void> {
  const { pool } = dependencies;
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  for (const login of TEST_LOGINS) {
    const { label, email, password } = login;
    const { rowCount } = await pool.query("SELECT FROM users WHERE auth_subject = $1", [email]);
    if (rowCount !== 0) continue;
    const { user } = await signUp(pool, { email, password, displayName: label, timezone });
    if (login === FULL_LOGIN) {
      await writeSampleData(dependencies, user.id);
      await seedSampleAlbum(dependencies, user.id);
    }
  }
}

async function writeSampleData({ pool }: AppDependencies, userId: string): Promise<void> {
  const calendar = createSampleCalendar(new Date());
  const { goal, tasks: goalTasks } = buildSampleGoal(calendar);
  const { routines, tasks: routineTasks } = buildSampleRoutines(calendar);
  const reminders = buildSampleReminders(calendar);
  const rowsByCollection: Record<string, SyncedRow[]> = {
    focusSessions: buildSampleSessions(calendar),
    goals: [goal],
    tasks: [...buildSampleTasks(calendar), ...goalTasks, ...routineTasks],
    routines,
    reminders,
    reminderFires: reminders.slice(0, 1).flatMap(({ id }) => buildSampleFires(calendar, id)),
  };
  for (const collection of ownedCollections) {
    const rows = rowsByCollection[collection.name]?.map(row => collection.schema.parse(row));
    if (rows) await writeRows(pool, { userId }, collection, rows);
  }
}
