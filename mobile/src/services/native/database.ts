import { openDatabaseSync } from "expo-sqlite";

import type { Database } from "../database";

export function openDatabase(): Database {
  const connection = openDatabaseSync("focus-routine.db");
  // secure_delete overwrites deleted rows, so that a deleted account's text leaves the file.
  connection.execSync("PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON;");

  return {
    executeScript: sql => connection.execSync(sql),
    executeStatement: (sql, parameters = []) => {
      connection.runSync(sql, parameters);
    },
    selectAll: (sql, parameters = []) => connection.getAllSync(sql, parameters),
    runTransaction: callback => connection.withTransactionSync(callback),
  };
}
