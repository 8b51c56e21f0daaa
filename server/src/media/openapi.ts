import type { ResponseConfig, RouteConfig } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { describeJsonResponse, describeProblem } from "../http/openapi.js";
import { albumItemSchema } from "../schemas/rows.js";
import { idParamsSchema } from "../sync/schemas.js";
import { uploadFieldsSchema } from "./schemas.js";

const fileSchema = z.string().meta({ format: "binary" });

const uploadSchema = uploadFieldsSchema
  .extend({
    file: fileSchema.meta({
      description:
        "JPEG, PNG or WebP up to 10 MB and 65 megapixels; MP4 or MOV up to 100 MB and 60 seconds.",
    }),
    thumbnail: fileSchema.optional().meta({ description: "A still image, for a video." }),
  })
  .meta({ id: "AlbumItemUpload" });

function describeFileResponses(mediaTypes: string[]): Record<number, ResponseConfig> {
  const content = Object.fromEntries(mediaTypes.map(type => [type, { schema: fileSchema }]));
  return {
    200: { description: "The file", content },
    206: { description: "The bytes that the Range header requested", content },
    304: { description: "The cached copy is current" },
    404: describeProblem("not_found"),
    416: describeProblem("range_not_satisfiable"),
  };
}

export const mediaPaths: RouteConfig[] = [
  {
    method: "post",
    path: "/v1/album-items",
    operationId: "uploadAlbumItem",
    summary: "Store a photo or video of a completed task",
    request: {
      body: { required: true, content: { "multipart/form-data": { schema: uploadSchema } } },
    },
    responses: {
      200: describeJsonResponse("The item that was already stored under this id", albumItemSchema),
      201: describeJsonResponse("The new item", albumItemSchema),
      410: describeProblem("gone: the item with this id was deleted"),
      413: describeProblem(
        "file_too_large, too_many_pixels, video_too_long or storage_quota_exceeded",
      ),
      415: describeProblem("unsupported_media_type"),
      503: describeProblem("service_unavailable, also when the disk is full"),
    },
  },
  {
    method: "get",
    path: "/v1/album-items/{id}/media",
    operationId: "getAlbumItemMedia",
    summary: "Download the photo or video",
    request: { params: idParamsSchema },
    responses: describeFileResponses(["image/jpeg", "video/mp4", "video/quicktime"]),
  },
  {
    method: "get",
    path: "/v1/album-items/{id}/thumbnail",
    operationId: "getAlbumItemThumbnail",
    summary: "Download the square thumbnail; a video that was uploaded without one has none",
    request: { params: idParamsSchema },
    responses: describeFileResponses(["image/jpeg"]),
  },
  {
    method: "delete",
    path: "/v1/album-items/{id}",
    operationId: "deleteAlbumItem",
    summary: "Delete the item and its files; the id can never be uploaded afterwards",
    request: { params: idParamsSchema },
    responses: { 204: { description: "Deleted, or no item had this id" } },
  },
];
