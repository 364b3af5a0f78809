export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

export interface SqlExecutor {
  /** Runs one statement with bound `parameters` and returns its rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}

export interface SqlDriver extends SqlExecutor {
  /**
   * Commits when `work` resolves and rolls back when it rejects. Other calls wait until then, so
   * `work` must use the executor that it receives.
   */
  runTransaction(work: (transaction: SqlExecutor) => Promise<void>): Promise<void>;
}

export interface DatabaseService {
  openDatabase(): Promise<SqlDriver>;
}
