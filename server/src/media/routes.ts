import path from "node:path";
import { type Request, type Response, Router } from "express";
import type { AppDependencies } from "../dependencies.js";
import { hasErrorCode } from "../errorCodes.js";
import { ProblemError } from "../http/problem.js";
import { parseInput } from "../http/validation.js";
import { idParamsSchema } from "../sync/schemas.js";
import {
  checkUpload,
  deleteAlbumItem,
  findAlbumItem,
  storeAlbumItem,
  type UploadResult,
} from "./albumItems.js";
import {
  findMediaFile,
  getItemDirectory,
  THUMBNAIL_FILE_NAME,
  withStagingDirectory,
} from "./mediaFiles.js";
import { receiveUpload } from "./receiveUpload.js";
import { createFileNotFoundError, sendMediaFile } from "./sendMediaFile.js";

export function createMediaRouter(dependencies: AppDependencies): Router {
  const { pool, mediaDirectory, logger } = dependencies;
  const router = Router();

  /** Files can outlive their row until the next sweep, so the row decides what may be read. */
  async function requireLiveItemId(request: Request): Promise<string> {
    const { id } = parseInput(idParamsSchema, request.params);
    const row = await findAlbumItem(pool, request.auth.userId, id);
    if (!row || row.deletedAt) throw createFileNotFoundError();
    return id;
  }

  router.post("/v1/album-items", async (request, response) => {
    try {
      const { item, isNew } = await handleUpload(dependencies, request, response);
      response.status(isNew ? 201 : 200).json(item);
    } catch (error) {
      if (!hasErrorCode(error, "ENOSPC", "EDQUOT")) throw error;
      logger.error({ err: error }, "MEDIA_DIRECTORY has no free space");
      throw new ProblemError("service_unavailable", "The media storage is full.", {
        retryAfterSeconds: 600,
      });
    }
  });

  router.get("/v1/album-items/:id/media", async (request, response) => {
    const itemId = await requireLiveItemId(request);
    const filePath = await findMediaFile(mediaDirectory, request.auth.userId, itemId);
    if (!filePath) throw createFileNotFoundError();
    await sendMediaFile(response, filePath);
  });

  router.get("/v1/album-items/:id/thumbnail", async (request, response) => {
    const itemId = await requireLiveItemId(request);
    const itemDirectory = getItemDirectory(mediaDirectory, request.auth.userId, itemId);
    await sendMediaFile(response, path.join(itemDirectory, THUMBNAIL_FILE_NAME));
  });

  router.delete("/v1/album-items/:id", async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteAlbumItem(dependencies, request.auth, id);
    response.sendStatus(204);
  });

  return router;
}

function handleUpload(
  dependencies: AppDependencies,
  request: Request,
  response: Response,
): Promise<UploadResult> {
  const { pool, mediaDirectory, limits } = dependencies;
  const { userId } = request.auth;
  return withStagingDirectory(mediaDirectory, async stagingDirectory => {
    const upload = await receiveUpload(request, response, {
      stagingDirectory,
      checkBeforeFile: (itemId, byteSize) =>
        checkUpload(pool, limits, { userId, itemId, byteSize }),
    });
    return storeAlbumItem(dependencies, request.auth, upload);
  });
}
