import { type Action, isAnyOf } from "@reduxjs/toolkit";

import { dequeueSettledEntries, readMediaQueue, readQueuedUploads } from "../database/mediaQueue";
import type { MediaQueueEntry } from "../domain/albumMedia";
import { createRetryLoop, type RetryLoop } from "../sync/retryLoop";
import { sendDeletion, sendUpload } from "../sync/sendMediaEntry";
import { throwIfAborted } from "../sync/throwIfAborted";
import { accountCleared, appLaunched, appStopped, dataChanged, mediaSyncRequested } from "./events";
import { messageChanged } from "./interfaceSlice";
import { deleteOrphanFiles, evictDeletedImages, writeAndReleaseFiles } from "./mediaFiles";
import { activeUploadChanged, mediaPassEnded } from "./mediaSlice";
import { hasReconnected, requestSync, selectCanReachServer } from "./sync";
import type { AppThunk, StartListening } from "./types";

function sendEntry(entry: MediaQueueEntry, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, services: { database, files } }) => {
    const context = { api, database, files, signal };

    if (entry.operation === "deletion") {
      if ((await sendDeletion(context, entry)) === "refused") {
        dispatch(messageChanged("Something couldn't be deleted from your album."));
      }
      // A sync that was in flight may still deliver the live row. The next one pulls its tombstone.
      void dispatch(requestSync());
    } else {
      const reportProgress = (progress: number): void =>
        void dispatch(activeUploadChanged({ id: entry.id, progress }));
      reportProgress(0);
      const outcome = await sendUpload(context, entry, reportProgress).finally(() =>
        dispatch(activeUploadChanged(null)),
      );
      if (outcome === "refused") {
        dispatch(messageChanged(`A ${entry.kind} couldn't be uploaded. Your album says why.`));
      }
    }
    dispatch(dataChanged(["albumItems"]));
  };
}

function isSendable(entry: MediaQueueEntry): boolean {
  return entry.operation === "deletion" || entry.refusalCode === null;
}

/** One pass: tries each entry once, also after a failure. Rejects when it must be retried. */
function attemptMediaSync(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { database } }) => {
    const attemptedIds = new Set<string>();
    let failureCount = 0;

    while (selectCanReachServer(getState())) {
      // The queue is read again for each entry, since it changes during a long upload.
      const entry = readMediaQueue(database).find(
        candidate => isSendable(candidate) && !attemptedIds.has(candidate.id),
      );
      if (!entry) break;
      attemptedIds.add(entry.id);
      await dispatch(sendEntry(entry, signal)).catch(() => (failureCount += 1));
      throwIfAborted(signal);
    }

    dispatch(mediaPassEnded({ hasFailed: failureCount > 0 }));
    if (failureCount > 0) throw new Error(`${failureCount} media queue entries need a retry`);
  };
}

function isAlbumChange(action: Action): boolean {
  return dataChanged.match(action) && action.payload.includes("albumItems");
}

function addLoopListeners(startListening: StartListening, mediaLoop: RetryLoop): void {
  startListening({
    predicate: (action, state, previousState) =>
      mediaSyncRequested.match(action) || hasReconnected(state, previousState),
    effect: () => mediaLoop.requestRun(),
  });

  startListening({
    predicate: (action, state, previousState) =>
      isAnyOf(accountCleared, appStopped)(action) ||
      (selectCanReachServer(previousState) && !selectCanReachServer(state)),
    effect: () => mediaLoop.cancelRuns(),
  });

  // The running upload is aborted once it is obsolete: deleted, here or on another phone.
  startListening({
    predicate: isAlbumChange,
    effect: (_action, { getState, extra: { services } }) => {
      const activeId = getState().media.activeUpload?.id;
      if (!activeId) return;
      if (readQueuedUploads(services.database).some(({ id }) => id === activeId)) return;
      mediaLoop.cancelRuns();
      void mediaLoop.requestRun();
    },
  });
}

/** Must precede the query listeners, so that screens read the queue after it has been settled. */
export function addMediaListeners(startListening: StartListening): void {
  startListening({
    predicate: isAlbumChange,
    effect: (_action, { dispatch, extra: { services } }) => {
      dispatch(writeAndReleaseFiles(() => dequeueSettledEntries(services.database)));
      void dispatch(evictDeletedImages());
    },
  });

  startListening({
    actionCreator: appLaunched,
    effect: async (_action, { dispatch, extra: { services } }) => {
      const mediaLoop = createRetryLoop(signal => dispatch(attemptMediaSync(signal)));
      addLoopListeners(startListening, mediaLoop);
      dequeueSettledEntries(services.database);
      void mediaLoop.requestRun();
      void dispatch(evictDeletedImages());
      await dispatch(deleteOrphanFiles());
    },
  });
}
