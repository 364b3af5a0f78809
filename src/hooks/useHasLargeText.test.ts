import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useHasLargeText } from './useHasLargeText';

test.each([
  [1.15, false],
  [1.3, true],
  [2, true],
])('Android’s font scale %d returns %s', (fontScale, expected) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: Math.fround(fontScale) } });
  expect(renderHook(useHasLargeText).result.current).toBe(expected);
});
