import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Reanimated needs a scroll view's native tag, which the preset's ScrollView lacks.
jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

/** A Friday evening. */
function resetClock(): void {
  jest.useFakeTimers({ now: new Date('2027-01-08T21:14:00') });
}

beforeAll(resetClock);

beforeEach(() => {
  resetClock();
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockClear();
  }
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});
