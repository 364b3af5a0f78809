import { createStores } from '../../src/stores/createStores';
import { restartDevice } from '../createTestDevice';
import type { TestApp } from '../startStores';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** The log and the rows of failed sessions record the fault itself, so they are left out. */
const STORED_DATA_QUERIES = [
  'SELECT * FROM GameEntry ORDER BY packageName',
  'SELECT * FROM GameModeSettings',
  'SELECT * FROM CrosshairConfig',
  'SELECT * FROM DnsProfile',
  "SELECT * FROM Session WHERE state <> 'failed'",
  'SELECT * FROM SessionDay',
  'SELECT * FROM CaptureFile ORDER BY createdAt',
];

/** The editable records that the screens show. */
export function getShownRecords({ stores }: Pick<TestApp, 'stores'>): unknown {
  return {
    games: stores.games.state.getState().entries,
    dnsProfiles: stores.dns.state.getState().profiles,
    ...stores.settings.state.getState(),
  };
}

/** The same records, as a second set of stores reads them from the database. */
export async function readStoredRecords({ device }: TestApp): Promise<unknown> {
  const stores = createStores(restartDevice(device).services);
  await stores.games.loadGames();
  await stores.dns.loadProfiles();
  await stores.settings.loadSettings();
  return getShownRecords({ stores });
}

/** Everything that an action can change, with generated ids masked so that two runs compare. */
export async function readOutcome({ device, stores }: TestApp): Promise<unknown> {
  const { mediaFiles, ...phone } = device.durable.getState();
  const outcome = {
    tables: await Promise.all(STORED_DATA_QUERIES.map(query => device.driver.execute(query))),
    records: getShownRecords({ stores }),
    gallery: stores.gallery.state.getState().captures,
    history: stores.history.state.getState().sessions,
    pickerApps: stores.picker.state.getState().apps,
    phone,
    mediaPaths: mediaFiles.map(file => file.path),
    vpn: device.vpn.state.getState().serverName,
    capture: device.capture.state.getState().status,
  };
  return JSON.parse(JSON.stringify(outcome).replace(UUID_PATTERN, 'uuid'));
}

export function listLoadStatuses({ stores }: TestApp): string[] {
  return [stores.app, stores.picker, stores.gallery, stores.history].map(
    store => store.state.getState().status,
  );
}

export function listActiveSpinners(app: TestApp): string[] {
  const { stores } = app;
  const spinners = {
    load: listLoadStatuses(app).includes('loading'),
    clearData: stores.app.state.getState().isClearingData,
    launch: stores.launch.state.getState().launchingGameId !== null,
    latencyTest: stores.dns.state.getState().isTesting,
    vpn: stores.vpn.state.getState().status === 'starting',
    capture: !['idle', 'recording'].includes(stores.capture.state.getState().status),
  };
  return Object.entries(spinners).flatMap(([name, isActive]) => (isActive ? [name] : []));
}
