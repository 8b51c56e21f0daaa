import { Asset } from "expo-asset";
import { createStore, get, promisifyRequest } from "idb-keyval";
import initSqlJs, { type Database as SqlJsDatabase } from "sql.js";
import sqlWasm from "sql.js/dist/sql-wasm-browser.wasm";

import type { Database } from "../../../src/services/database";
import { createSqlJsDatabase } from "../../fakes";
import { getStorageKey } from "../settings";

export interface StoredDatabase extends Database {
  waitForStorage(): Promise<void>;
}

const FILE_KEY = "file";
/** Copying the whole file is a cost that no phone has, so it waits until the result is drawn. */
const SAVE_DELAY_MS = 3_000;

function wrapConnection(connection: SqlJsDatabase): Database {
  // Otherwise every query checks for a journal in the emulated file system, which is slow.
  connection.exec("PRAGMA locking_mode = EXCLUSIVE");
  return createSqlJsDatabase(connection);
}

/** An in-memory SQLite database whose file is written to IndexedDB after every write. */
export async function openStoredDatabase(): Promise<StoredDatabase> {
  const store = createStore(getStorageKey("database"), "database");
  const [sqlJs, file] = await Promise.all([
    initSqlJs({ locateFile: () => Asset.fromModule(sqlWasm).uri }),
    get<Uint8Array>(FILE_KEY, store),
  ]);
  const connection = new sqlJs.Database(file);
  let database = wrapConnection(connection);
  let saveTimeout: ReturnType<typeof setTimeout> | undefined;
  let latestSave = Promise.resolve();

  function saveFile(): Promise<void> {
    clearTimeout(saveTimeout);
    saveTimeout = undefined;
    const bytes = connection.export();
    // export() reopens the connection, which frees the prepared statements.
    database = wrapConnection(connection);
    return store("readwrite", objectStore => {
      objectStore.put(bytes, FILE_KEY);
      // Without an explicit commit, a reload would abort the transaction.
      objectStore.transaction.commit();
      return promisifyRequest(objectStore.transaction);
    });
  }

  function flushSave(): Promise<void> {
    if (saveTimeout !== undefined) latestSave = saveFile();
    return latestSave;
  }

  // Transactions are synchronous, so a timeout never runs inside one.
  function queueSave(): void {
    saveTimeout ??= setTimeout(flushSave, SAVE_DELAY_MS);
  }

  window.addEventListener("beforeunload", flushSave);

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
    waitForStorage: flushSave,
  };
}
