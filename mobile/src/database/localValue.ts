import type { Database } from "../services/database";

/** A JSON value that stays on this phone and is cleared with the account. */
export interface LocalValue<Value> {
  read(database: Database): Value;
  write(database: Database, value: Value): void;
}

export function defineLocalValue<Value>(key: string, defaultValue: Value): LocalValue<Value> {
  return {
    read(database) {
      const sql = "SELECT value_json FROM local_values WHERE key = ?";
      const [result] = database.selectAll<{ value_json: string }>(sql, [key]);
      return result ? (JSON.parse(result.value_json) as Value) : defaultValue;
    },
    write(database, value) {
      const sql = "INSERT OR REPLACE INTO local_values (key, value_json) VALUES (?, ?)";
      database.executeStatement(sql, [key, JSON.stringify(value)]);
    },
  };
}
