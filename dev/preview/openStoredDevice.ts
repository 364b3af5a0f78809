import { get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDriver } from '../../src/services/DatabaseService';
import { type ScenarioName, SCENARIOS } from '../data/scenarios';
import { seedScenario } from '../data/seedScenario';
import { createSqlJsDriver } from '../fakes/createSqlJsDriver';
import type { DurableState } from '../fakes/deviceState';
import { FakeDevice } from '../fakes/FakeDevice';
import type { FakeAssets } from '../fakes/support';

/** Keeps each scenario's database and phone in IndexedDB, so a reload acts as a process restart. */
export async function openStoredDevice(
  scenarioName: ScenarioName,
  assets: FakeAssets,
): Promise<FakeDevice> {
  const databaseKey = `${scenarioName}.database`;
  const stateKey = `${scenarioName}.state`;
  const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
  let state = await get<DurableState>(stateKey);
  const database = new sqlJs.Database(state && (await get<Uint8Array>(databaseKey)));
  if (!state) {
    state = await seedScenario(SCENARIOS[scenarioName], createSqlJsDriver(database), assets);
    await set(databaseKey, database.export());
    await set(stateKey, state);
  }
  const device = new FakeDevice(state, createStoredDriver(database, databaseKey), assets);
  device.durable.subscribe(newState => set(stateKey, newState));
  return device;
}

function createStoredDriver(database: Database, key: string): SqlDriver {
  const driver = createSqlJsDriver(database);
  let isInTransaction = false;
  return {
    execute: async (sql, parameters) => {
      const rows = await driver.execute(sql, parameters);
      if (/^(BEGIN|COMMIT|ROLLBACK)$/.test(sql)) {
        isInTransaction = sql === 'BEGIN';
      }
      // export() reopens the database, which would abort a transaction.
      if (!isInTransaction && !/^(SELECT|PRAGMA)/.test(sql)) {
        await set(key, database.export());
      }
      return rows;
    },
  };
}
