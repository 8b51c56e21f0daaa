import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import type { ApiClient } from "../../api/client";
import type { AuthSession } from "../../api/generated";
import { formatCount } from "../../domain/format";
import { type AccountRequest, useAccountRequest } from "../../hooks/useAccountRequest";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { useUnsyncedCount } from "../../hooks/useUnsyncedCount";
import { useUser } from "../../hooks/useUser";
import { completeSignIn, selectHasActiveClock } from "../../store/auth";
import { ConfirmDialog } from "../common/ConfirmDialog";

interface Authentication<Input> extends AccountRequest<Input> {
  /** Render this anywhere in the screen. */
  switchAccountDialog: ReactNode;
}

/**
 * Requests a session and signs in with it. Another user's sign-in clears the phone, so it asks
 * first when an expired session has left unsynced changes. An active clock counts as one.
 */
export function useAuthentication<Input extends { email: string }>(
  requestSession: (input: Input, client: ApiClient) => Promise<{ data: AuthSession }>,
  fieldErrorHandlers?: Record<string, () => void>,
): Authentication<Input> {
  const dispatch = useAppDispatch();
  const storedEmail = useUser()?.authSubject;
  const hasActiveClock = useAppSelector(selectHasActiveClock);
  const unsyncedCount = useUnsyncedCount() + (hasActiveClock ? 1 : 0);
  const [unconfirmedInput, setUnconfirmedInput] = useState<Input | null>(null);
  const request = useAccountRequest<Input>({
    async sendRequest(input, client) {
      const { data: session } = await requestSession(input, client);
      await dispatch(completeSignIn(session));
    },
    fieldErrorHandlers,
  });

  function sendRequest(input: Input): void {
    Keyboard.dismiss();
    if (unsyncedCount > 0 && input.email !== storedEmail) setUnconfirmedInput(input);
    else request.sendRequest(input);
  }

  function confirmSwitch(): void {
    if (unconfirmedInput) request.sendRequest(unconfirmedInput);
    setUnconfirmedInput(null);
  }

  return {
    ...request,
    sendRequest,
    switchAccountDialog: (
      <ConfirmDialog
        isVisible={unconfirmedInput !== null}
        title="Switch to another account?"
        message={`You'd lose ${formatCount(unsyncedCount, "unsynced change")} on this phone. To keep your work, sign in as ${storedEmail} first.`}
        confirmLabel="Switch anyway"
        isDestructive
        onConfirm={confirmSwitch}
        onCancel={() => setUnconfirmedInput(null)}
      />
    ),
  };
}
