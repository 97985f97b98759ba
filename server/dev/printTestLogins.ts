import { researchers } from './seed/data/researchers.ts';
import type { ResearcherKey } from './seed/data/types.ts';

const DESCRIPTIONS_BY_KEY: Partial<Record<ResearcherKey, string>> = {
  maya: 'start here: tasks, proposals and reviews in every state',
  lena: 'works with Maya and has a task open',
  hiro: 'lab head with instruments to offer',
  kwame: 'statistician',
  aditi: 'PhD student who joined recently',
  sofia: 'historian',
  robin: 'moderator, with reports waiting',
};

export function printTestLogins(): void {
  const lines = Object.entries(DESCRIPTIONS_BY_KEY).map(([key, description]) => {
    const email = researchers.find((researcher) => researcher.key === key)?.email ?? '';
    return `  ${email.padEnd(24)}${description}`;
  });
  console.log(`
Test logins (any other address creates an account):
${lines.join('\n')}
Enter one in the app. Its six-digit code is printed here instead of being emailed.
`);
}
