import { createSignedInPhone, type TestPhone } from "./testPhone";

/** Syncs `firstPhone`, signs a second phone in to its account, and takes both offline. */
export async function createOfflinePair(firstPhone: TestPhone): Promise<[TestPhone, TestPhone]> {
  await firstPhone.runSync();
  const secondPhone = await createSignedInPhone({ api: firstPhone.api });
  firstPhone.services.connectivity.setOnline(false);
  secondPhone.services.connectivity.setOnline(false);
  return [firstPhone, secondPhone];
}

/** Syncs each phone twice, in order, so that all of them end with the server's rows. */
export async function reconnectPhones(phones: TestPhone[]): Promise<void> {
  for (const phone of [...phones, ...phones]) {
    phone.services.connectivity.setOnline(true);
    await phone.runSync();
  }
}
