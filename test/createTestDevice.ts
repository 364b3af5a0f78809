import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { type Scenario, type ScenarioName, SCENARIOS } from '../dev/data/scenarios';
import { seedScenario } from '../dev/data/seedScenario';
import { createSqlJsDriver } from '../dev/fakes/createSqlJsDriver';
import { FakeDevice } from '../dev/fakes/FakeDevice';
import type { FakeAssets } from '../dev/fakes/support';
import type { SqlDriver } from '../src/services/DatabaseService';

const assets: FakeAssets = {
  getIcon: ({ packageName, version = 1 }) => ({
    uri: `file:///icons/${packageName}/${version}.png`,
    accentColor: '#c0261d',
  }),
  getThumbnailUri: ({ path }) => `file:///thumbnails/${path}.jpg`,
  sampleFiles: {
    screenshot: new Uint8Array(readFileSync(`${__dirname}/../dev/samples/sample.png`)),
    video: new Uint8Array(readFileSync(`${__dirname}/../dev/samples/sample.mp4`)),
  },
};

/** An empty in-memory SQLite database. */
export async function createTestDriver(): Promise<SqlDriver> {
  const sqlJs = await initSqlJs();
  return createSqlJsDriver(new sqlJs.Database());
}

export async function createTestDevice(source: ScenarioName | Scenario): Promise<FakeDevice> {
  const scenario = typeof source === 'string' ? SCENARIOS[source] : source;
  const driver = await createTestDriver();
  return new FakeDevice(await seedScenario(scenario, driver, assets), driver, assets);
}

/** The same phone and database after the app's process has died. */
export function restartDevice(device: FakeDevice): FakeDevice {
  return new FakeDevice(device.durable.getState(), device.driver, assets);
}
