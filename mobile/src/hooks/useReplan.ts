import { useEffect, useEffectEvent } from "react";

import { replanBlocks, type ReplanRequest } from "../api/generated";
import { abortReplan, applyReplan, buildReplanRequest, parseReplanReply } from "../domain/attack";
import type { BlockDraft, Run } from "../domain/blocks";
import { updateRun } from "../store/run";
import { type AiRequest, useAiRequest } from "./useAiRequest";
import { useAppDispatch } from "./useStore";

export function useBlocksRequest(): AiRequest<ReplanRequest, BlockDraft[]> {
  return useAiRequest(async (body: ReplanRequest, options) => {
    const { data } = await replanBlocks({ ...options, body });
    return parseReplanReply(body, data);
  });
}

/** Requests the remaining blocks whenever `run` is replanning, so a relaunch repeats the request. */
export function useReplan(run: Run | null): void {
  const dispatch = useAppDispatch();
  const request = useBlocksRequest();
  const replanningRun = run?.phase === "replanning" ? run : null;
  const failureMessage = request.failure?.message;

  const cancelRequest = useEffectEvent(() => request.cancelRequest());
  const sendRequest = useEffectEvent(async (body: ReplanRequest) => {
    const blocks = await request.sendRequest(body);
    if (blocks) dispatch(updateRun((current, now) => applyReplan(current, blocks, now)));
  });

  useEffect(() => {
    if (!replanningRun) return;
    void sendRequest(buildReplanRequest(replanningRun));
    return () => cancelRequest();
  }, [replanningRun]);

  useEffect(() => {
    if (!failureMessage) return;
    dispatch(updateRun((current, now) => abortReplan(current, failureMessage, now)));
  }, [dispatch, failureMessage]);
}
