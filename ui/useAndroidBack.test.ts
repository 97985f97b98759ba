import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useAndroidBack } from './useAndroidBack';

afterEach(() => jest.restoreAllMocks());

test('useAndroidBack calls the latest onBack without subscribing again when onBack changes', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const latestOnBack = jest.fn();
  const { rerender } = await renderHook(useAndroidBack, { initialProps: jest.fn() });
  await rerender(latestOnBack);

  (addEventListener.mock.lastCall?.[1] as () => boolean)();

  expect(addEventListener).toHaveBeenCalledTimes(1);
  expect(latestOnBack).toHaveBeenCalledTimes(1);
});
