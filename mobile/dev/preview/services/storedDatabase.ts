import { Asset } from "expo-asset";
import { createStore, get, promisifyRequest } from "idb-keyval";
import initSqlJs from "sql.js";
import sqlWasm from "sql.js/dist/sql-wasm-browser.wasm";

import type { Database } from "../../../src/services/database";
import { createSqlJsDatabase } from "../../fakes";
import { getStorageKey } from "../settings";

export interface StoredDatabase extends Database {
  waitForStorage(): Promise<void>;
}

const FILE_KEY = "file";

/** An in-memory SQLite database whose file is written to IndexedDB after every write. */
export async function openStoredDatabase(): Promise<StoredDatabase> {
  const store = createStore(getStorageKey("database"), "database");
  const [sqlJs, file] = await Promise.all([
    initSqlJs({ locateFile: () => Asset.fromModule(sqlWasm).uri }),
    get<Uint8Array>(FILE_KEY, store),
  ]);
  const connection = new sqlJs.Database(file);
  let database = createSqlJsDatabase(connection);
  let isSaveQueued = false;
  let latestSave = Promise.resolve();

  function saveFile(): Promise<void> {
    isSaveQueued = false;
    const bytes = connection.export();
    // export() frees the prepared statements.
    database = createSqlJsDatabase(connection);
    return store("readwrite", objectStore => {
      objectStore.put(bytes, FILE_KEY);
      // Without an explicit commit, a reload would abort the transaction.
      objectStore.transaction.commit();
      return promisifyRequest(objectStore.transaction);
    });
  }

  // Transactions are synchronous, so a microtask never runs inside one.
  function queueSave(): void {
    if (!isSaveQueued) latestSave = Promise.resolve().then(saveFile);
    isSaveQueued = true;
  }

  return {
    executeScript(sql) {
      database.executeScript(sql);
      queueSave();
    },
    executeStatement(sql, parameters) {
      database.executeStatement(sql, parameters);
      queueSave();
    },
    selectAll: (sql, parameters) => database.selectAll(sql, parameters),
    runTransaction: callback => database.runTransaction(callback),
    waitForStorage: () => latestSave,
  };
}
