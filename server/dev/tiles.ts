import { Router } from "express";
import { z } from "zod";
import { drawTile } from "./drawTile.js";

const MAX_ZOOM = 22;
const indexSchema = z.coerce.number().int().min(0);
const tileAddressSchema = z
  .object({ z: indexSchema.max(MAX_ZOOM), x: indexSchema, y: indexSchema })
  .refine(address => Math.max(address.x, address.y) < 2 ** address.z);

export function createTileRouter(): Router {
  return Router().get("/dev/tiles/:z/:x/:y.png", async (request, response) => {
    const address = tileAddressSchema.safeParse(request.params);
    if (!address.success) {
      response.sendStatus(404);
      return;
    }
    response
      .type("png")
      .set("Cache-Control", "max-age=3600")
      .send(await drawTile(address.data));
  });
}
