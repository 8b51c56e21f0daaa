import type { AttackBlock, AttackRun } from "../api/generated";
import { toInstant } from "../domain/dates";
import type { Database } from "../services/database";
import { selectRows } from "./rows";

export function readRunningRuns(database: Database, startedBefore: number): AttackRun[] {
  const condition = "row_json ->> 'status' = 'running' AND row_json ->> 'startedAt' < ?";
  return selectRows(database, "attackRuns", condition, [toInstant(startedBefore)]);
}

export function readActiveBlocks(database: Database, runId: string): AttackBlock[] {
  const condition = "run_id = ? AND row_json ->> 'state' = 'active'";
  return selectRows(database, "attackBlocks", condition, [runId]);
}
