import type { Database as SqlJsDatabase, Statement } from "sql.js";

import type { Database, SqlValue } from "../../src/services/database";

export function createSqlJsDatabase(connection: SqlJsDatabase): Database {
  const statements = new Map<string, Statement>();

  function getStatement(sql: string): Statement {
    const statement = statements.get(sql) ?? connection.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    executeScript: sql => void connection.exec(sql),
    executeStatement: (sql, parameters = []) => getStatement(sql).run(parameters),
    selectAll<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = getStatement(sql);
      const rows: Row[] = [];
      try {
        statement.bind(parameters);
        while (statement.step()) rows.push(statement.getAsObject() as Row);
      } finally {
        statement.reset();
      }
      return rows;
    },
    runTransaction(callback) {
      connection.exec("BEGIN");
      try {
        callback();
        connection.exec("COMMIT");
      } catch (error) {
        connection.exec("ROLLBACK");
        throw error;
      }
    },
  };
}
