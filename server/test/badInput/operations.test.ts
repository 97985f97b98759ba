import { expect, test } from 'vitest';
import { findDefects, findValidRequest, setUpHarness } from './harness.ts';
import { OPERATIONS } from './openApi.ts';
import { listRequestCases } from './requestCases.ts';

const harness = setUpHarness();

test.each(OPERATIONS.filter(({ parameters, requestBody }) => parameters.length > 0 || requestBody))(
  '$operationId returns a clear 4xx and stores nothing when its input is invalid',
  async (operation) => {
    const cases = listRequestCases(operation, await findValidRequest(harness, operation));

    expect(cases.length).toBeGreaterThan(0);
    expect(await findDefects(harness, cases)).toEqual([]);
  },
);
