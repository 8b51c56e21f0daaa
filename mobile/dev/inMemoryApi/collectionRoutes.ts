import { COLLECTIONS, type StoredRow, TABLE_NAMES } from "../../src/database/collections";
import { findRow, listRows } from "./accounts";
import { createProblem, type Routes } from "./http";
import { applyChange } from "./syncRoutes";

export const collectionRoutes: Routes = {};

for (const collection of COLLECTIONS) {
  const path = `/v1/${TABLE_NAMES[collection].replace("_", "-")}`;

  collectionRoutes[`GET ${path}`] = ({ account }) => {
    const items = listRows(account, collection).filter(row => !row.deletedAt);
    return { status: 200, body: { items, nextCursor: null } };
  };

  if (collection === "insights" || collection === "albumItems") continue;
  collectionRoutes[`PUT ${path}/{id}`] = ({ account, id, body }) => {
    const code = applyChange(account, collection, body as StoredRow);
    if (code === "invalid") return createProblem(400, "invalid_request");
    if (code === "limit_exceeded") return createProblem(409, code);
    return { status: 200, body: findRow(account, collection, id) };
  };
}
