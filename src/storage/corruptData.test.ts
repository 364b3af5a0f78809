import { createTestDevice } from '../../test/createTestDevice';
import { createTestStorage } from '../../test/createTestStorage';
import { getGame, launchGame, startStores } from '../../test/startStores';
import { DEFAULT_CROSSHAIR } from '../types/crosshair';
import { DEFAULT_SETTINGS } from '../types/settings';

async function startAfterStatement(sql) {
  const device = await createTestDevice('library');
  await device.driver.execute(sql);
  return startStores(device);
}

test.each([
  ['tools', '{"volume":'],
  ['tools', '[]'],
  ['hudLayers', 'null'],
  ['recordingOptions', '{"fps":144}'],
  ['bubbleSize', 9000],
  ['defaultVolume', 'loud'],
  ['diagnosticsOn', 2],
])('the setting %s = %j reads as its default and affects no other', async (column, value) => {
  const { settings, driver } = await createTestStorage('library');
  await driver.execute(`UPDATE GameModeSettings SET ${column} = ?`, [value]);
  expect(await settings.getSettings()).toEqual({ ...DEFAULT_SETTINGS, enabled: true });
});

test('saving one setting does not overwrite an unreadable one', async () => {
  const { device, stores } = await startAfterStatement("UPDATE GameModeSettings SET tools = '{'");
  await stores.settings.saveSettings({ bubbleSize: 60 });
  expect(await device.driver.execute('SELECT tools, bubbleSize FROM GameModeSettings')).toEqual([
    { tools: '{', bubbleSize: 60 },
  ]);
});

test('an unreadable crosshair field reads as its default and affects no other', async () => {
  const { settings, driver } = await createTestStorage('library');
  await settings.saveCrosshair({ ...DEFAULT_CROSSHAIR, sizeDp: 40 });
  await driver.execute("UPDATE CrosshairConfig SET style = 'star', color = 'red', offsetX = 201");
  expect(await settings.getCrosshair()).toEqual({ ...DEFAULT_CROSSHAIR, sizeDp: 40 });
});

describe('a game with unreadable columns', () => {
  const CORRUPT_GAMES = `UPDATE GameEntry
    SET overrideJson = '{', profileJson = '{"volume":500}', lastPlayedAt = 'soon', playCount = 'x'`;

  test('is listed with defaults', async () => {
    const { stores } = await startAfterStatement(CORRUPT_GAMES);
    expect(getGame(stores, 'Rune Keep')).toEqual(
      expect.objectContaining({ toolOverrides: {}, profile: {}, lastPlayedAt: null, playCount: 0 }),
    );
  });

  test('keeps its stored JSON through a reorder and a launch', async () => {
    const { device, stores } = await startAfterStatement(CORRUPT_GAMES);
    await stores.games.moveGame(getGame(stores, 'Rune Keep').id, 0);
    await launchGame(stores, 'Rune Keep');
    expect(
      await device.driver.execute('SELECT DISTINCT overrideJson, profileJson FROM GameEntry'),
    ).toEqual([{ overrideJson: '{', profileJson: '{"volume":500}' }]);
  });
});

test('a capture of an unknown kind is skipped but not deleted', async () => {
  const { device, stores } = await startAfterStatement(
    "UPDATE CaptureFile SET kind = 'gif' WHERE id = 'capture-0'",
  );
  await stores.gallery.loadGallery();
  expect(stores.gallery.state.getState().captures).toHaveLength(9);
  expect(await device.driver.execute('SELECT id FROM CaptureFile')).toHaveLength(10);
});

test('the first preset replaces a selected DNS profile whose address is unreadable', async () => {
  const { stores } = await startAfterStatement(
    `UPDATE DnsProfile SET isSelected = (id = 'google'), "primary" = IIF(id = 'google', 'x', "primary")`,
  );
  expect(stores.dns.state.getState().selectedProfile.name).toBe('Cloudflare');
});
