import { readUser } from "../database/account";
import { celebratedLevelValue } from "../database/album";
import { authStatusChanged } from "./authSlice";
import { commitChanges } from "./commit";
import type { AppThunk, StartListening } from "./types";

/** The stored level never falls, so un-doing and re-doing a task repeats no level-up. */
export function markLevelCelebrated(level: number): AppThunk {
  return (dispatch, _getState, { services: { database } }) => {
    if (level <= celebratedLevelValue.read(database)) return;
    dispatch(commitChanges([], () => celebratedLevelValue.write(database, level)));
  };
}

export function addLevelListeners(startListening: StartListening): void {
  // The first sync raises the derived level from 1 to the account's, which is no level-up.
  startListening({
    actionCreator: authStatusChanged,
    effect: ({ payload: status }, { dispatch, extra: { services } }) => {
      const user = readUser(services.database);
      if (status === "signedIn" && user) dispatch(markLevelCelebrated(user.level));
    },
  });
}
