import { renderHook } from '@testing-library/react-native';

import { CacheProvider } from '@/api';

import type { FakeApi } from './FakeApi';
import { setUpSession } from './session';

/** Signs in and mounts the read hooks that `useReads` calls, outside any screen. */
export async function renderReads<Result>(api: FakeApi, useReads: () => Result) {
  await setUpSession({ api });
  return renderHook(useReads, { wrapper: CacheProvider });
}
