import { toInstant } from "../../src/domain/dates";
import { storeRow } from "./accounts";
import type { Routes } from "./http";

export const albumRoutes: Routes = {
  "DELETE /v1/album-items/{id}": ({ account, id }) => {
    const now = toInstant(Date.now());
    storeRow(account, "albumItems", { id, updatedAt: now, deletedAt: now });
    return { status: 204 };
  },
};
