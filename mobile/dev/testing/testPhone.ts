import { AxiosError } from "axios";
import initSqlJs from "sql.js";

import { signIn, signUp } from "../../src/api/generated";
import type { Collection, RowTypes } from "../../src/database/collections";
import { selectRows } from "../../src/database/rows";
import { createRuntime, type Runtime } from "../../src/runtime";
import type { Services } from "../../src/services";
import { completeSignIn } from "../../src/store/auth";
import type { RootState } from "../../src/store/rootReducer";
import { requestSync } from "../../src/store/sync";
import type { AppDispatch } from "../../src/store/types";
import {
  createFakeDeviceServices,
  createSqlJsDatabase,
  type FakeDeviceOptions,
  type FakeDeviceServices,
} from "../fakes";
import { createInMemoryApi, type InMemoryApi } from "../inMemoryApi";

export const TEST_EMAIL = "test@example.com";
export const TEST_PASSWORD = "focus-routine";

export interface TestPhoneOptions extends FakeDeviceOptions {
  /** Pass another phone's `api` to put both on one server. */
  api?: InMemoryApi;
  /** An SQL dump that the database holds before the first launch. */
  databaseDump?: string;
}

/** The real runtime on fake services and the in-memory API. Disposed after each test. */
export interface TestPhone {
  api: InMemoryApi;
  services: FakeDeviceServices & Pick<Services, "database" | "httpAdapter">;
  readonly runtime: Runtime;
  readonly dispatch: AppDispatch;
  getState(): RootState;
  /** The live rows in this phone's SQLite database. */
  listRows<Name extends Collection>(collection: Name): RowTypes[Name][];
  signUp(email?: string): Promise<void>;
  signIn(email?: string): Promise<void>;
  runSync(): Promise<void>;
  /** Ends the process. The database and the operating system's state stay. */
  terminateApp(): void;
  /** Terminates the app if it is running, then starts it. */
  relaunchApp(): void;
}

const sqlJs = initSqlJs();
const cleanups: (() => void)[] = [];

export function disposeTestPhones(): void {
  cleanups.splice(0).forEach(cleanup => cleanup());
}

afterEach(disposeTestPhones);

/** A signed-out phone. */
export async function createTestPhone(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const { api = createInMemoryApi(), databaseDump, ...deviceOptions } = options;
  const fakes = createFakeDeviceServices(deviceOptions);
  const services: TestPhone["services"] = {
    ...fakes,
    database: createSqlJsDatabase(new (await sqlJs).Database()),
    httpAdapter: async config => {
      if (fakes.connectivity.isOnline) return api.adapter(config);
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    },
  };
  if (databaseDump) services.database.executeScript(databaseDump);
  let runtime = createRuntime(services);

  function terminateApp(): void {
    runtime.stopRuntime();
    fakes.terminateApp();
  }

  async function runSync(): Promise<void> {
    await runtime.store.dispatch(requestSync());
  }

  cleanups.push(terminateApp, fakes.disposeFakes);

  return {
    api,
    services,
    get runtime() {
      return runtime;
    },
    get dispatch() {
      return runtime.store.dispatch;
    },
    getState: () => runtime.store.getState(),
    listRows: collection => selectRows(services.database, collection),
    async signUp(email = TEST_EMAIL) {
      const timezone = fakes.device.getTimeZone();
      const body = { email, password: TEST_PASSWORD, displayName: "Test account", timezone };
      const { data } = await signUp({ client: runtime.api, body });
      await runtime.store.dispatch(completeSignIn(data));
      await runSync();
    },
    async signIn(email = TEST_EMAIL) {
      const body = { email, password: TEST_PASSWORD };
      const { data } = await signIn({ client: runtime.api, body });
      await runtime.store.dispatch(completeSignIn(data));
      await runSync();
    },
    runSync,
    terminateApp,
    relaunchApp() {
      terminateApp();
      runtime = createRuntime(services);
    },
  };
}

/** A phone with a new account, or, given another phone's `api`, a second phone of its account. */
export async function createSignedInPhone(options: TestPhoneOptions = {}): Promise<TestPhone> {
  const phone = await createTestPhone(options);
  await (options.api ? phone.signIn() : phone.signUp());
  return phone;
}
