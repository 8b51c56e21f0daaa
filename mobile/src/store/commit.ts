import { type Change, writeChanges } from "../database/changes";
import type { Collection } from "../database/collections";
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
export function storeChanges(
  changes: Change[],
  writeLocalValues?: (database: Database) => void,
): AppThunk<boolean> {
  return (dispatch, _getState, { services: { database } }) => {
    try {
      database.runTransaction(() => {
        writeChanges(database, changes, Date.now());
        writeLocalValues?.(database);
      });
      return true;
    } catch (error) {
      console.warn("SQLite transaction failed", error);
      dispatch(messageChanged("Couldn't save. Check your phone's storage and try again."));
      return false;
    }
  };
}

/** Makes the screens, the notifications and the sync follow rows that were just stored. */
export function publishChanges(collections: Collection[]): AppThunk {
  return (dispatch, _getState, { services: { database } }) => {
    dispatch(outboxLoaded(readOutbox(database)));
    if (collections.length > 0) dispatch(dataChanged(collections));
  };
}

/** Stores `changes` and publishes them at once. */
export function commitChanges(
  changes: Change[],
  writeLocalValues?: (database: Database) => void,
): AppThunk<boolean> {
  return dispatch => {
    if (!dispatch(storeChanges(changes, writeLocalValues))) return false;
    const collections = new Set(changes.map(change => change.collection));
    if (collections.size > 0) dispatch(publishChanges([...collections]));
    return true;
  };
}
