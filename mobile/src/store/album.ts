import { readUser } from "../database/account";
import { enqueueDeletion, enqueueUpload, setRefusalCode } from "../database/mediaQueue";
import {
  findMediaViolation,
  getMediaFileName,
  getThumbnailFileName,
  type MediaViolation,
  type QueuedUpload,
} from "../domain/albumMedia";
import { toInstant } from "../domain/dates";
import type { Database } from "../services/database";
import type { MediaPicker, MediaSource, PickedMedia } from "../services/mediaPicker";
import { commitChanges } from "./commit";
import { dataChanged, mediaSyncRequested } from "./events";
import { deleteMediaFiles, writeAndReleaseFiles } from "./mediaFiles";
import type { AppThunk } from "./types";

export type AddMediaProblem =
  MediaViolation | "permissionDenied" | "cameraUnavailable" | "unreadable" | "notStored";

export type AddMediaResult =
  | { status: "added"; upload: QueuedUpload }
  | { status: "cancelled" }
  | { status: "failed"; problem: AddMediaProblem };

type PrepareResult =
  | { status: "prepared"; media: PickedMedia; thumbnailUri: string }
  | Exclude<AddMediaResult, { status: "added" }>;

function commitQueueChange(write: (database: Database) => void): AppThunk<boolean> {
  return dispatch => {
    if (!dispatch(commitChanges([], write))) return false;
    dispatch(dataChanged(["albumItems"]));
    dispatch(mediaSyncRequested());
    return true;
  };
}

async function prepareMedia(mediaPicker: MediaPicker, source: MediaSource): Promise<PrepareResult> {
  const pick = await mediaPicker.pickMedia(source);
  if (pick.status === "cancelled") return { status: "cancelled" };
  if (pick.status !== "picked") return { status: "failed", problem: pick.status };

  const pickedViolation = findMediaViolation(pick.media);
  if (pickedViolation) return { status: "failed", problem: pickedViolation };

  const isPhoto = pick.media.kind === "photo";
  const media = isPhoto ? await mediaPicker.convertToJpeg(pick.media) : pick.media;
  // A JPEG can be larger than the HEIC that it came from.
  const convertedViolation = findMediaViolation(media);
  if (convertedViolation) return { status: "failed", problem: convertedViolation };

  return { status: "prepared", media, thumbnailUri: await mediaPicker.createThumbnail(media) };
}

/** Lets the user pick a file, copies it out of temporary storage and queues it. Never rejects. */
export function addMedia(taskId: string, source: MediaSource): AppThunk<Promise<AddMediaResult>> {
  return async (dispatch, _getState, { services: { database, device, files, mediaPicker } }) => {
    const userId = readUser(database)?.id;
    const prepared = await prepareMedia(mediaPicker, source).catch((error): PrepareResult => {
      console.warn(`Reading media from source "${source}" failed`, error);
      return { status: "failed", problem: "unreadable" };
    });
    if (prepared.status !== "prepared") return prepared;

    const { uri, ...properties } = prepared.media;
    const upload: QueuedUpload = {
      ...properties,
      operation: "upload",
      id: device.generateId(),
      taskId,
      takenAt: toInstant(Date.now()),
      refusalCode: null,
    };
    const mediaFileName = getMediaFileName(upload);
    const thumbnailFileName = getThumbnailFileName(upload.id);

    let result: AddMediaResult = { status: "failed", problem: "notStored" };
    try {
      await files.importFile(uri, mediaFileName);
      await files.importFile(prepared.thumbnailUri, thumbnailFileName);
      if (readUser(database)?.id !== userId) {
        result = { status: "cancelled" };
      } else if (dispatch(commitQueueChange(() => enqueueUpload(database, upload)))) {
        return { status: "added", upload };
      }
    } catch (error) {
      console.warn(`Importing "${mediaFileName}" failed`, error);
    }
    await dispatch(deleteMediaFiles([mediaFileName, thumbnailFileName]));
    return result;
  };
}

/** The item leaves the album at once, and the server when it can be reached. */
export function deleteAlbumEntry(id: string): AppThunk<boolean> {
  return writeAndReleaseFiles(commitQueueChange(database => enqueueDeletion(database, id)));
}

export function retryUpload(id: string): AppThunk<boolean> {
  return commitQueueChange(database => setRefusalCode(database, id, null));
}
