import { v4 as generateUuid } from "uuid";

import type { AlbumItem } from "../../src/api/generated";
import { readAlbumEntries } from "../../src/database/album";
import { putRows } from "../../src/database/rows";
import type { AlbumEntry } from "../../src/domain/album";
import type { MediaSource } from "../../src/services/mediaPicker";
import { addMedia } from "../../src/store/album";
import { dataChanged } from "../../src/store/events";
import type { Interceptor } from "../inMemoryApi";
import type { TestPhone } from "./testPhone";

export const UPLOAD_ROUTE = "POST /v1/album-items";

const ALL_TIME = { start: 0, end: Date.parse("2100-01-01") };

/** Returns the new item's id. */
export async function addSampleMedia(
  phone: TestPhone,
  source: MediaSource = "library",
  taskId: string = generateUuid(),
): Promise<string> {
  const result = await phone.dispatch(addMedia(taskId, source));
  if (result.status !== "added") throw new Error(`addMedia returned ${JSON.stringify(result)}`);
  return result.upload.id;
}

export function listAlbumEntries(phone: TestPhone): AlbumEntry[] {
  return readAlbumEntries(phone.services.database, ALL_TIME);
}

/** Applies `interceptor` to uploads only. */
export function interceptUploads(phone: TestPhone, interceptor: Interceptor): void {
  phone.api.interceptRequests((request, forward) =>
    request.route === UPLOAD_ROUTE ? interceptor(request, forward) : forward(),
  );
}

/** Stores items on the phone as if a sync had pulled them. */
export function storeAlbumItems(phone: TestPhone, items: Partial<AlbumItem>[]): void {
  const rows = items.map(({ id = generateUuid(), ...fields }): AlbumItem => ({
    id,
    taskId: generateUuid(),
    kind: "photo",
    mediaPath: `/v1/album-items/${id}/media`,
    takenAt: "2027-01-11T08:00:00.000Z",
    updatedAt: "2027-01-11T08:00:00.000Z",
    ...fields,
  }));
  putRows(phone.services.database, "albumItems", rows);
  phone.dispatch(dataChanged(["albumItems"]));
}
