export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

export interface SqlDriver {
  /** Runs one statement with bound `parameters` and returns its rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}

export interface DatabaseService {
  openDatabase(): Promise<SqlDriver>;
}
