import { randomUUID } from "node:crypto";

import type {
  AlbumItem,
  AuthSession,
  SyncChanges,
  SyncResponse,
} from "../../mobile/src/api/generated";
import { getServerUrl } from "./servers";

type Collection = keyof SyncChanges;

/** The row type of a collection, without its tombstone. */
export type Row<Name extends Collection> = Exclude<
  NonNullable<SyncChanges[Name]>[number],
  { deletedAt: string }
>;

/** `id` and `updatedAt` are generated when they are absent. */
export type SeedRows = {
  [Name in Collection]?: (Omit<Row<Name>, "id" | "updatedAt"> & {
    id?: string;
    updatedAt?: string;
  })[];
};

export interface Credentials {
  email: string;
  password: string;
}

interface Upload {
  taskId: string;
  takenAt: string;
  file: Blob;
  /** Required for a video. */
  thumbnail?: Blob;
}

/** A user on the server, with a token of its own that no phone shares. */
export interface Account extends Credentials {
  user: AuthSession["user"];
  sendRequest<Reply>(method: string, path: string, body?: object): Promise<Reply>;
  /** Pushes rows through /v1/sync, and throws when the server rejects one. */
  seedRows(rows: SeedRows): Promise<void>;
  /** The live rows that the server holds. */
  getRows<Name extends Collection>(collection: Name): Promise<Row<Name>[]>;
  uploadMedia(upload: Upload): Promise<AlbumItem>;
}

/** The dev entry's account with months of history. Tests share it, so they only read from it. */
export const SAMPLE_LOGIN: Credentials = { email: "test@example.com", password: "focus-routine" };

export async function sendRequest<Reply>(
  method: string,
  path: string,
  { body, token }: { body?: object; token?: string } = {},
): Promise<Reply> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(getServerUrl("E2E_API_URL") + path, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { "Content-Type": "application/json" }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return JSON.parse(text || "null");
}

export function signIn({ email, password }: Credentials): Promise<AuthSession> {
  return sendRequest("POST", "/v1/auth/sign-in", { body: { email, password } });
}

export function generateCredentials(): Credentials {
  return { email: `test.${randomUUID().slice(0, 8)}@example.com`, password: "correct horse" };
}

export async function createAccount(displayName = "Test account"): Promise<Account> {
  const credentials = generateCredentials();
  const { token, user } = await sendRequest<AuthSession>("POST", "/v1/auth/sign-up", {
    body: { ...credentials, displayName, timezone: "Europe/Berlin" },
  });
  const send: Account["sendRequest"] = (method, path, body) =>
    sendRequest(method, path, { body, token });

  return {
    ...credentials,
    user,
    sendRequest: send,
    async seedRows(rows) {
      const updatedAt = new Date().toISOString();
      const changes = Object.fromEntries(
        Object.entries(rows).map(([collection, seeds]) => [
          collection,
          seeds.map(seed => ({ id: randomUUID(), updatedAt, ...seed })),
        ]),
      );
      const reply = await send<SyncResponse>("POST", "/v1/sync", { syncCursor: 0, changes });
      if (reply.rejectedChanges.length > 0) {
        throw new Error(`rejectedChanges: ${JSON.stringify(reply.rejectedChanges)}`);
      }
    },
    async getRows<Name extends Collection>(collection: Name) {
      const body = { syncCursor: 0, changes: {} };
      const { changes, hasMore } = await send<SyncResponse>("POST", "/v1/sync", body);
      if (hasMore) throw new Error("getRows reads one page, but hasMore is true");
      return (changes[collection] ?? []).filter(row => !row.deletedAt) as Row<Name>[];
    },
    uploadMedia(upload) {
      const form = new FormData();
      for (const [field, value] of Object.entries({ id: randomUUID(), ...upload })) {
        form.append(field, value);
      }
      return send("POST", "/v1/album-items", form);
    },
  };
}
