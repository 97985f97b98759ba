import { chemists } from './chemists.ts';
import { dataScientists } from './dataScientists.ts';
import { humanitiesScholars } from './humanitiesScholars.ts';
import { lifeScientists } from './lifeScientists.ts';
import { physicalScientists } from './physicalScientists.ts';
import { socialScientists } from './socialScientists.ts';
import type { SeedResearcher } from './types.ts';

/** Maya Okafor, the main test login, has data in every state. */
export const researchers: SeedResearcher[] = [
  ...chemists,
  ...physicalScientists,
  ...lifeScientists,
  ...dataScientists,
  ...socialScientists,
  ...humanitiesScholars,
];
