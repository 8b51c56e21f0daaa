import { z } from "zod";
import { createTextSchema } from "../schemas/primitives.js";

export const pushTokenSchema = z
  .object({ token: createTextSchema(1, 512), platform: createTextSchema(1, 32) })
  .meta({ id: "PushToken" });
