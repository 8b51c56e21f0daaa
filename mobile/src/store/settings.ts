import type { User } from "../api/generated";
import { readUser } from "../database/account";
import { commitChanges } from "./commit";
import { type Appearance, appearanceChanged, appearanceValue } from "./interfaceSlice";
import type { AppThunk } from "./types";

export type Profile = Pick<User, "displayName" | "focusMinutes" | "breakMinutes">;

export function updateProfile(fields: Partial<Profile>): AppThunk<boolean> {
  return (dispatch, _getState, { services }) => {
    const user = readUser(services.database);
    if (!user) return false;
    return dispatch(commitChanges([{ collection: "users", row: { ...user, ...fields } }]));
  };
}

export function setAppearance(appearance: Appearance): AppThunk {
  return dispatch => {
    const isStored = dispatch(
      commitChanges([], database => appearanceValue.write(database, appearance)),
    );
    if (isStored) dispatch(appearanceChanged(appearance));
  };
}
