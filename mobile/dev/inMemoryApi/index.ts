import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from "axios";

import type { Collection, StoredRow } from "../../src/database/collections";
import { toInstant } from "../../src/domain/dates";
import { type Account, listRows } from "./accounts";
import { aiRoutes } from "./aiRoutes";
import { albumRoutes } from "./albumRoutes";
import { createAuthService } from "./authService";
import { collectionRoutes } from "./collectionRoutes";
import { type ApiReply, type ApiRequest, createProblem } from "./http";
import { syncRoutes } from "./syncRoutes";

/** `forward` runs the real handler. Returning null makes the request a network error. */
export type Interceptor = (
  request: ApiRequest,
  forward: () => ApiReply,
) => ApiReply | null | Promise<ApiReply | null>;

/** A stand-in for the server, with its routes, for tests of the app. */
export interface InMemoryApi {
  adapter: AxiosAdapter;
  requests: ApiRequest[];
  /** Pass null to remove the interceptor. */
  interceptRequests(interceptor: Interceptor | null): void;
  /** The rows of every account, tombstones included. */
  listRows(collection: Collection): StoredRow[];
  expireTokens(): void;
  /** Backs up the rows of every account. Returns a function that restores them, as an operator does. */
  createBackup(): () => void;
}

const ID_PATTERN = /[0-9a-f-]{36}/;

function parseRequest(config: InternalAxiosRequestConfig): ApiRequest {
  const { pathname } = new URL(config.url ?? "", config.baseURL || undefined);
  const authorization = config.headers.Authorization;
  return {
    route: `${config.method?.toUpperCase()} ${pathname}`,
    token: typeof authorization === "string" ? authorization.replace("Bearer ", "") : null,
    body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
  };
}

export function createInMemoryApi(): InMemoryApi {
  const auth = createAuthService();
  const routes = {
    ...auth.routes,
    ...syncRoutes,
    ...collectionRoutes,
    ...aiRoutes,
    ...albumRoutes,
  };
  const requests: ApiRequest[] = [];
  let expiredTokens = new Set<string>();
  let interceptor: Interceptor | null = null;

  const listAccounts = (): Account[] => [...new Set(auth.accountsByToken.values())];

  function createBackup(): () => void {
    const backups = listAccounts().map(account => ({ account, records: [...account.records] }));
    return () => {
      for (const { account, records } of backups) {
        account.records = new Map(records);
        account.restoredAt = toInstant(Date.now());
      }
    };
  }

  function handleRequest(request: ApiRequest): ApiReply {
    const publicHandler = auth.publicRoutes[request.route];
    if (publicHandler) return publicHandler(request.body);

    const account = auth.accountsByToken.get(request.token ?? "");
    if (account?.isDeleted) return createProblem(401, "account_deleted");
    if (!account || expiredTokens.has(request.token ?? ""))
      return createProblem(401, "unauthorized");

    const handler = routes[request.route.replace(ID_PATTERN, "{id}")];
    const id = ID_PATTERN.exec(request.route)?.[0] ?? "";
    return handler ? handler({ ...request, account, id }) : createProblem(404, "not_found");
  }

  const adapter: AxiosAdapter = async config => {
    const request = parseRequest(config);
    requests.push(request);
    const forward = (): ApiReply => handleRequest(request);
    const reply = interceptor ? await interceptor(request, forward) : forward();
    if (!reply) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

    const { status, body } = reply;
    const headers = { date: new Date().toUTCString(), ...reply.headers };
    const response = { status, statusText: "", headers, config, data: JSON.stringify(body) };
    if (status < 400) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  return {
    adapter,
    requests,
    interceptRequests: nextInterceptor => {
      interceptor = nextInterceptor;
    },
    listRows: collection => listAccounts().flatMap(account => listRows(account, collection)),
    expireTokens: () => {
      expiredTokens = new Set(auth.accountsByToken.keys());
    },
    createBackup,
  };
}
