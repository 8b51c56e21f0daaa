import { getRow } from "../database/rows";
import {
  buildRoutine,
  type PlanRoutine,
  reviseRoutine,
  type RoutineDraft,
} from "../domain/routines";
import { commitChanges } from "./commit";
import type { AppThunk } from "./types";

/** Writes the whole row. Undo passes the row from before the deletion. */
export function putRoutine(row: PlanRoutine): AppThunk<boolean> {
  return commitChanges([{ collection: "routines", row }]);
}

/** Creates the routine, or changes it from today on. */
export function saveRoutine(id: string, draft: RoutineDraft): AppThunk<boolean> {
  return (dispatch, getState, { services: { database } }) => {
    const { today } = getState().device.calendar;
    const routine = getRow(database, "routines", id);
    return dispatch(
      putRoutine(
        routine ? reviseRoutine(routine, draft, today) : buildRoutine(id, draft, today, Date.now()),
      ),
    );
  };
}

/** Its completed days are tasks of their own, so they stay. */
export function deleteRoutine(id: string): AppThunk<boolean> {
  return commitChanges([{ collection: "routines", deletedId: id }]);
}
