import type { Account } from "./accounts";

export interface ApiRequest {
  /** Such as "POST /v1/sync". */
  route: string;
  token: string | null;
  body: unknown;
}

export interface ApiReply {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface AuthenticatedRequest extends ApiRequest {
  account: Account;
  /** The value of the route's `{id}` segment. */
  id: string;
}

export type Routes = Record<string, (request: AuthenticatedRequest) => ApiReply>;

export function createProblem(status: number, code: string): ApiReply {
  return { status, body: { type: "about:blank", title: code, status, code } };
}
