import type { Database } from 'sql.js';
import type { SqlDriver, SqlRow } from '../../src/services/DatabaseService';

/** Like nitro-sqlite, runs only the first statement of `sql`. */
export function createSqlJsDriver(database: Database): SqlDriver {
  return {
    execute: async (sql, parameters) => {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: SqlRow[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject());
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
