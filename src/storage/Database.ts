import type { DatabaseService, SqlDriver, SqlRow, SqlValue } from '../services/DatabaseService';
import { SerialQueue } from '../utils/concurrency';
import { MIGRATIONS } from './migrations';

export type Statement = [sql: string, parameters?: SqlValue[]];

export class NewerDatabaseError extends Error {}

/** Opens and migrates on first use, and runs statements and transactions one at a time. */
export class Database implements SqlDriver {
  private readonly queue = new SerialQueue();
  private driver: SqlDriver | null = null;
  private isMigrated = false;

  constructor(private readonly service: DatabaseService) {}

  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]> {
    return this.queue.run(async () => (await this.getDriver()).execute(sql, parameters));
  }

  /** Applies all of `statements` or none, and returns the rows of the last one. */
  async executeAll(statements: Statement[]): Promise<SqlRow[]> {
    let rows: SqlRow[] = [];
    await this.runTransaction(async transaction => {
      for (const statement of statements) {
        rows = await transaction.execute(...statement);
      }
    });
    return rows;
  }

  /** Drops every table and creates the current schema. */
  resetTables(): Promise<void> {
    return this.runTransaction(async transaction => {
      const tables = await transaction.execute(
        "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
      );
      for (const { name } of tables) {
        await transaction.execute(`DROP TABLE "${name}"`);
      }
      await migrateFrom(0, transaction);
    });
  }

  /** Other calls wait for the transaction, so `work` must use the driver that it receives. */
  private runTransaction(work: (transaction: SqlDriver) => Promise<void>): Promise<void> {
    return this.queue.run(async () => runInTransaction(await this.getDriver(), work));
  }

  private async getDriver(): Promise<SqlDriver> {
    this.driver ??= await this.service.openDatabase();
    if (!this.isMigrated) {
      await upgradeSchema(this.driver);
      this.isMigrated = true;
    }
    return this.driver;
  }
}

async function upgradeSchema(driver: SqlDriver): Promise<void> {
  const [row] = await driver.execute('PRAGMA user_version');
  const version = Number(row.user_version);
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${MIGRATIONS.length}, received ${version}`,
    );
  }
  if (version < MIGRATIONS.length) {
    await runInTransaction(driver, transaction => migrateFrom(version, transaction));
  }
}

async function migrateFrom(version: number, transaction: SqlDriver): Promise<void> {
  for (const migrate of MIGRATIONS.slice(version)) {
    await migrate(transaction);
  }
  await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** Replaces nitro-sqlite's own transactions, which stay open after a failed COMMIT. */
async function runInTransaction(
  driver: SqlDriver,
  work: (transaction: SqlDriver) => Promise<void>,
): Promise<void> {
  await driver.execute('BEGIN');
  try {
    await work(driver);
    await driver.execute('COMMIT');
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it may on a full disk.
    await Promise.allSettled([driver.execute('ROLLBACK')]);
    throw error;
  }
}
