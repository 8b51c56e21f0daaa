import type { AlbumItem } from "../../src/api/generated";
import { toInstant } from "../../src/domain/dates";
import { findRow, storeRow } from "./accounts";
import { createProblem, type Routes } from "./http";

/** The test phone's `Files` appends a file's name in place of its content. */
export function readUploadFields(body: unknown): Record<string, string> {
  return Object.fromEntries(body as Iterable<[string, string]>);
}

export const albumRoutes: Routes = {
  "POST /v1/album-items": ({ account, body }) => {
    const { id, taskId, takenAt, file } = readUploadFields(body);
    if (!id || !taskId || !takenAt || !file) return createProblem(400, "invalid_request");

    const storedRow = findRow(account, "albumItems", id);
    if (storedRow?.deletedAt) return createProblem(410, "gone");
    if (storedRow) return { status: 200, body: storedRow };

    const item: AlbumItem = {
      id,
      taskId,
      takenAt,
      kind: file.endsWith(".jpg") ? "photo" : "video",
      mediaPath: `/v1/album-items/${id}/media`,
      updatedAt: toInstant(Date.now()),
      deletedAt: null,
    };
    storeRow(account, "albumItems", item);
    return { status: 201, body: item };
  },

  "DELETE /v1/album-items/{id}": ({ account, id }) => {
    const now = toInstant(Date.now());
    storeRow(account, "albumItems", { id, updatedAt: now, deletedAt: now });
    return { status: 204 };
  },
};
