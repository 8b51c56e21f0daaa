import { useMutation } from "@tanstack/react-query";

import type { ApiClient } from "../api/client";
import { getFailureCode, getProblemCode, OfflineError } from "../api/errors";
import { useApi } from "./useApi";
import { useAppSelector } from "./useStore";

interface AccountRequestOptions<Input> {
  sendRequest(input: Input, client: ApiClient): Promise<unknown>;
  onSuccess?(input: Input): void;
  /** For each problem code that belongs to a field, a function that shows it there. */
  fieldErrorHandlers?: Record<string, () => void>;
}

export interface AccountFailure {
  /** The server's problem code, "offline", or null. */
  code: string | null;
  /** What to do next. */
  advice: string;
}

export interface AccountRequest<Input> {
  /** Does nothing while a request is pending. */
  sendRequest(input: Input): void;
  clearFailure(): void;
  isPending: boolean;
  /** Null for a failure that `fieldErrorHandlers` has shown. */
  failure: AccountFailure | null;
}

const ADVICE: Record<string, string> = {
  offline: "You're offline. Connect to the internet first.",
  invalid_credentials: "Check your email and password, or create an account.",
  rate_limited: "That was a lot of tries. Wait a few minutes first.",
  invalid_request: "Check what you typed for unusual characters.",
};

function describeFailure(error: Error): AccountFailure {
  const code = getFailureCode(error);
  return { code, advice: ADVICE[code ?? ""] ?? "We can't reach the server right now." };
}

/** A call that needs the server at once, with the failure texts that the account screens share. */
export function useAccountRequest<Input = void>({
  sendRequest,
  onSuccess,
  fieldErrorHandlers = {},
}: AccountRequestOptions<Input>): AccountRequest<Input> {
  const client = useApi();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const getFieldErrorHandler = (error: Error): (() => void) | undefined =>
    fieldErrorHandlers[getProblemCode(error) ?? ""];

  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(input: Input) {
      if (!isOnline) throw new OfflineError();
      await sendRequest(input, client);
    },
    onSuccess: (_data, input) => onSuccess?.(input),
    onError: requestError => getFieldErrorHandler(requestError)?.(),
  });

  return {
    sendRequest(input) {
      if (!isPending) mutate(input);
    },
    clearFailure: reset,
    isPending,
    failure: error && !getFieldErrorHandler(error) ? describeFailure(error) : null,
  };
}
