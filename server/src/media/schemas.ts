import { z } from "zod";
import { instantSchema, uuidSchema } from "../schemas/primitives.js";

/** The text fields of an upload. */
export const uploadFieldsSchema = z.object({
  id: uuidSchema,
  taskId: uuidSchema,
  takenAt: instantSchema,
});

export type UploadFields = z.infer<typeof uploadFieldsSchema>;
