import { randomUUID } from "node:crypto";

import type { User } from "../../src/api/generated";
import { toInstant } from "../../src/domain/dates";
import { type Account, getUser, storeRow } from "./accounts";
import { type ApiReply, createProblem, type Routes } from "./http";

interface Credentials {
  email: string;
  password: string;
}

type SignUpBody = Credentials & Pick<User, "displayName" | "timezone">;

export interface AuthService {
  accountsByToken: Map<string, Account>;
  publicRoutes: Record<string, (body: unknown) => ApiReply>;
  routes: Routes;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function createAccount({ email, password, displayName, timezone }: SignUpBody): Account {
  const id = randomUUID();
  const account = { id, password, isDeleted: false, latestSyncCursor: 0, records: new Map() };
  const createdAt = toInstant(Date.now());
  storeRow(account, "users", {
    id,
    authSubject: normalizeEmail(email),
    displayName,
    timezone,
    focusMinutes: 25,
    breakMinutes: 5,
    completionCount: 0,
    level: 1,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  });
  return account;
}

export function createAuthService(): AuthService {
  const accountsByEmail = new Map<string, Account>();
  const accountsByToken = new Map<string, Account>();

  function issueToken(status: number, account: Account): ApiReply {
    const token = randomUUID();
    accountsByToken.set(token, account);
    return { status, body: { token, user: getUser(account) } };
  }

  const publicRoutes: AuthService["publicRoutes"] = {
    "GET /v1/auth/options": () => ({ status: 200, body: { passwordResetAvailable: false } }),

    "POST /v1/auth/sign-up": body => {
      const email = normalizeEmail((body as SignUpBody).email);
      if (accountsByEmail.has(email)) return createProblem(409, "email_taken");
      const account = createAccount(body as SignUpBody);
      accountsByEmail.set(email, account);
      return issueToken(201, account);
    },

    "POST /v1/auth/sign-in": body => {
      const { email, password } = body as Credentials;
      const account = accountsByEmail.get(normalizeEmail(email));
      if (account?.password !== password) return createProblem(401, "invalid_credentials");
      return issueToken(200, account);
    },
  };

  const routes: Routes = {
    "POST /v1/auth/sign-out": ({ token }) => {
      accountsByToken.delete(token ?? "");
      return { status: 204 };
    },

    "GET /v1/me": ({ account }) => ({ status: 200, body: getUser(account) }),

    "PATCH /v1/me": ({ account, body }) => {
      storeRow(account, "users", { ...getUser(account), ...(body as Pick<User, "timezone">) });
      return { status: 200, body: getUser(account) };
    },

    "PUT /v1/me/password": ({ account, body, token }) => {
      const passwords = body as { currentPassword: string; newPassword: string };
      if (passwords.currentPassword !== account.password) {
        return createProblem(403, "wrong_password");
      }
      account.password = passwords.newPassword;
      for (const [otherToken, owner] of accountsByToken) {
        if (owner === account && otherToken !== token) accountsByToken.delete(otherToken);
      }
      return { status: 204 };
    },

    "DELETE /v1/me": ({ account }) => {
      accountsByEmail.delete(getUser(account).authSubject);
      account.isDeleted = true;
      account.records.clear();
      return { status: 204 };
    },
  };

  return { accountsByToken, publicRoutes, routes };
}
