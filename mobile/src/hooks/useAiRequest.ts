import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import type { ApiClient } from "../api/client";
import { getFailureCode, OfflineError } from "../api/errors";
import { useApi } from "./useApi";
import { useAppSelector } from "./useStore";

const AI_TIMEOUT_MS = 20_000;

/** Spread these into the generated API function. */
export interface AiCallOptions {
  client: ApiClient;
  signal: AbortSignal;
  timeout: number;
}

export interface AiFailure {
  /** The server's problem code, "offline", or null. */
  code: string | null;
  message: string;
}

export interface AiRequest<Input, Output> {
  /** Resolves to null when the call fails or is cancelled. */
  sendRequest(input: Input): Promise<Output | null>;
  /** Aborts a pending call and clears `failure`. */
  cancelRequest(): void;
  isPending: boolean;
  failure: AiFailure | null;
}

const FAILURE_MESSAGES: Record<string, string> = {
  offline: "You're offline",
  ai_quota_exceeded: "That's all the AI help for today. It's back tomorrow.",
  refresh_limit_reached: "More refreshes tomorrow",
};

function describeFailure(error: Error): AiFailure {
  const code = getFailureCode(error);
  return { code, message: FAILURE_MESSAGES[code ?? ""] ?? "Couldn't generate, try again" };
}

/** Runs an AI call with the deadline, cancellation and error texts that all of them share. */
export function useAiRequest<Input, Output>(
  callApi: (input: Input, options: AiCallOptions) => Promise<Output>,
): AiRequest<Input, Output> {
  const client = useApi();
  const isOnline = useAppSelector(state => state.device.isOnline);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: async ({ input, signal }: { input: Input; signal: AbortSignal }) => {
      if (!isOnline) throw new OfflineError();
      return callApi(input, { client, signal, timeout: AI_TIMEOUT_MS });
    },
  });

  function cancelRequest(): void {
    controller.current?.abort();
    mutation.reset();
  }

  async function sendRequest(input: Input): Promise<Output | null> {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    const output = await mutation.mutateAsync({ input, signal }).catch(() => null);
    return signal.aborted ? null : output;
  }

  return {
    sendRequest,
    cancelRequest,
    isPending: mutation.isPending,
    failure: mutation.error && describeFailure(mutation.error),
  };
}
