import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsLargeText } from './metrics';

test.each([
  { fontScale: 1, expected: false },
  { fontScale: 1.15, expected: false },
  { fontScale: 1.3, expected: true },
  { fontScale: 2, expected: true },
])('useIsLargeText is $expected at a font scale of $fontScale', async ({ fontScale, expected }) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  const { result } = await renderHook(useIsLargeText);
  expect(result.current).toBe(expected);
});
