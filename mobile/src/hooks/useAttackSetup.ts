import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type Control, useForm } from "react-hook-form";

import {
  type AttackDraft,
  attackDraftSchema,
  type BlockList,
  blockListSchema,
  buildSplitRequest,
  getInitialTotalMinutes,
  splitEqually,
} from "../domain/attack";
import type { BlockDraft } from "../domain/blocks";
import { startAttack, type AttackSubject } from "../store/run";
import type { AiFailure } from "./useAiRequest";
import { useBlocksRequest } from "./useReplan";
import { useAppDispatch } from "./useStore";

export interface AttackSetup {
  draftControl: Control<AttackDraft>;
  blocksControl: Control<BlockList>;
  /** The task or goal that the run is for. Null when the user types a title. */
  subject: AttackSubject | null;
  /** The draft whose blocks are under review, or null while the draft is being edited. */
  reviewedDraft: AttackDraft | null;
  hasTypedText: boolean;
  isBlockRenamed: boolean;
  isPending: boolean;
  failure: AiFailure | null;
  selectSubject(subject: AttackSubject | null): void;
  requestBlocks(): void;
  /** Cancels the request, and keeps the blocks that were there before it. */
  cancelRequest(): void;
  editDraft(): void;
  /** Resolves to whether the run started. */
  startRun(): Promise<boolean>;
}

export function useAttackSetup(initialSubject: AttackSubject | null): AttackSetup {
  const dispatch = useAppDispatch();
  const request = useBlocksRequest();
  const [subject, setSubject] = useState(initialSubject);
  const [reviewedDraft, setReviewedDraft] = useState<AttackDraft | null>(null);
  const draftForm = useForm<AttackDraft>({
    resolver: zodResolver(attackDraftSchema),
    defaultValues: {
      title: initialSubject?.title ?? "",
      totalMinutes: getInitialTotalMinutes(initialSubject?.task?.estimatedMinutes),
      blockCount: null,
    },
  });
  const blocksForm = useForm<BlockList>({
    resolver: zodResolver(blockListSchema),
    defaultValues: { blocks: [] },
  });

  function selectSubject(nextSubject: AttackSubject | null): void {
    setSubject(nextSubject);
    draftForm.resetField("title", { defaultValue: nextSubject?.title ?? "" });
  }

  function showBlocks(draft: AttackDraft, blocks: BlockDraft[]): void {
    blocksForm.reset({ blocks });
    setReviewedDraft(draft);
  }

  const requestBlocks = draftForm.handleSubmit(async draft => {
    // Equal blocks wait behind the request, so a failure or a cancellation leaves a usable plan.
    if (!reviewedDraft) showBlocks(draft, splitEqually(draft));
    const blocks = await request.sendRequest(buildSplitRequest(draft));
    if (blocks) showBlocks(draft, blocks);
  });

  function editDraft(): void {
    request.cancelRequest();
    blocksForm.reset();
    setReviewedDraft(null);
  }

  async function startRun(): Promise<boolean> {
    let isStarted = false;
    await blocksForm.handleSubmit(({ blocks }) => {
      if (!reviewedDraft) return;
      isStarted = dispatch(startAttack({ ...subject, title: reviewedDraft.title }, blocks));
    })();
    return isStarted;
  }

  const isTitleTyped = draftForm.formState.dirtyFields.title === true;
  const isBlockRenamed = blocksForm.formState.isDirty;
  return {
    draftControl: draftForm.control,
    blocksControl: blocksForm.control,
    subject,
    reviewedDraft,
    hasTypedText: isTitleTyped || isBlockRenamed,
    isBlockRenamed,
    isPending: request.isPending,
    failure: request.failure,
    selectSubject,
    requestBlocks: () => void requestBlocks(),
    cancelRequest: request.cancelRequest,
    editDraft,
    startRun,
  };
}
