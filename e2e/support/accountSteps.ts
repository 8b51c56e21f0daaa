import { expect, type Locator, type Page } from "@playwright/test";

import { type Account, type Credentials, sendRequest } from "./account";

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

export async function submitSignIn(page: Page, { email, password }: Credentials): Promise<void> {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in with account").click();
}

/** Changes the password through the API, which revokes the token of every phone. */
export async function revokePhoneTokens(account: Account): Promise<void> {
  const { password } = account;
  const body = { currentPassword: password, newPassword: password };
  await account.sendRequest("PUT", "/v1/me/password", body);
}

export async function readResetCode(email: string): Promise<string> {
  const readCode = async (): Promise<string> => {
    const mails = await sendRequest<{ text: string }[]>("GET", `/dev/mail?to=${email}`);
    return mails.at(-1)?.text.match(/\d{6}/)?.[0] ?? "";
  };
  await expect.poll(readCode).not.toBe("");
  return readCode();
}
