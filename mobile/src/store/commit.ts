import { type Change, writeChanges } from "../database/changes";
import { readOutbox } from "../database/outbox";
import type { Database } from "../services/database";
import { dataChanged } from "./events";
import { messageChanged } from "./interfaceSlice";
import { outboxLoaded } from "./outboxSlice";
import type { AppThunk } from "./types";

/**
 * The one way to write. Stores `changes`, their outbox entries and whatever `writeLocalValues`
 * writes in one transaction. On failure it stores nothing, tells the user and returns false.
 */
export function commitChanges(
  changes: Change[],
  writeLocalValues?: (database: Database) => void,
): AppThunk<boolean> {
  return (dispatch, _getState, { services: { database } }) => {
    try {
      database.runTransaction(() => {
        writeChanges(database, changes, Date.now());
        writeLocalValues?.(database);
      });
    } catch (error) {
      console.warn("SQLite transaction failed", error);
      dispatch(messageChanged("Couldn't save. Check your phone's storage and try again."));
      return false;
    }

    if (changes.length > 0) {
      dispatch(outboxLoaded(readOutbox(database)));
      dispatch(dataChanged([...new Set(changes.map(change => change.collection))]));
    }
    return true;
  };
}
