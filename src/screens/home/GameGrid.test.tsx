import { fireEvent, screen } from '@testing-library/react-native';
import { SCENARIOS } from '../../../dev/data/scenarios';
import { getControl, listTileLabels } from '../../../test/controls';
import { createTestDevice } from '../../../test/createTestDevice';
import { renderApp, runAndSettle } from '../../../test/renderApp';

const GAME_COUNT = 45;
const SCROLL_TO_END_EVENT = {
  nativeEvent: {
    contentSize: { height: 1400 },
    contentOffset: { y: 600 },
    layoutMeasurement: { height: 800 },
  },
};

test('scrolling a long grid mounts the remaining tiles and Add Games', async () => {
  await renderApp(
    await createTestDevice({
      ...SCENARIOS.empty,
      installedGameCount: GAME_COUNT,
      savedGameCount: GAME_COUNT,
    }),
  );
  expect(listTileLabels().length).toBeLessThan(GAME_COUNT);
  await runAndSettle(() => fireEvent.scroll(screen.getByText('My Games'), SCROLL_TO_END_EVENT));
  expect(listTileLabels()).toHaveLength(GAME_COUNT);
  expect(getControl('button', 'Add Games')).toBeOnTheScreen();
});
