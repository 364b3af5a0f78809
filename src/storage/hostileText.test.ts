import { createTestStorage } from '../../test/createTestStorage';

describe.each([
  "'); DROP TABLE GameEntry; --",
  'Say "Go" \\ 100% ?1 :id $.label',
  '{"label":["nested"]}',
  '007',
  '1e3',
  'null',
  'first\nsecond\tline',
  '🎮 勇者 أبطال',
])('the text %j', text => {
  test('stays the label of an added game', async () => {
    const { games } = await createTestStorage('fresh');
    await games.changeGames([{ packageName: 'game', label: text, isGame: true }], []);
    expect(await games.listGames()).toMatchObject([{ label: text }]);
  });

  test('stays the label of a renamed game', async () => {
    const { games } = await createTestStorage('unplayed');
    const [{ packageName }] = await games.listGames();
    await games.saveAppDetails([{ packageName, label: text, icon: null }]);
    expect((await games.listGames()).map(game => game.label)).toEqual([
      text,
      'Nitro Coast',
      'Rune Keep',
    ]);
  });

  test('stays the name of a DNS profile', async () => {
    const { dns } = await createTestStorage('fresh');
    await dns.saveProfile('custom', { name: text, primary: '10.0.0.1', secondary: null });
    expect((await dns.listProfiles()).at(-1).name).toBe(text);
  });
});
