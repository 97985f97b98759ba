import { OFFERING_INPUT } from '../../../server/test/offeringFactories';
import type { Scenario } from '../types';

const PROFILE = 'users/:ada';
const SEARCH = 'search?scope=offerings';

export const offerings: Scenario = {
  cases: [
    {
      by: 'ada',
      write: 'POST /me/offerings',
      body: OFFERING_INPUT,
      creates: 'offering',
      ada: [PROFILE, SEARCH],
    },
    {
      by: 'ada',
      write: 'PATCH /me/offerings/:offering',
      body: { description: 'Mondays are free too.' },
      ada: [`${PROFILE} > ${OFFERING_INPUT.title}`, SEARCH],
    },
    { by: 'ada', write: 'DELETE /me/offerings/:offering', ada: [PROFILE, SEARCH] },
  ],
};
