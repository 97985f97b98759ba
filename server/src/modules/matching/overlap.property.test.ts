import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { createBlock, createTask, createUser, type TestUser } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { countAudience } from './countAudience.ts';
import { rankResearchers, type RankedResearcher } from './rankResearchers.ts';

const server = setUpTestServer();

// Few distinct tags and counts, so that ties are frequent.
const expertiseArbitrary = fc.record({
  fields: fc.shuffledSubarray(['F1', 'F2', 'F3', 'F4'], { maxLength: 2 }),
  methods: fc.shuffledSubarray(['M1', 'M2', 'M3', 'M4', 'M5'], { maxLength: 3 }),
  instruments: fc.shuffledSubarray(['I1', 'I2', 'I3'], { maxLength: 2 }),
});

type Expertise = Record<'fields' | 'methods' | 'instruments', string[]>;

let owner: TestUser;
let listedUsers: (TestUser & Expertise)[];

beforeEach(async () => {
  owner = await createUser(server.context, { fields: ['F1'], methods: ['M1'] });
  listedUsers = [];
  const samples = await fc.sample(expertiseArbitrary, { seed: 1, numRuns: 60 });
  for (const [index, expertise] of samples.entries()) {
    const user = await createUser(server.context, {
      ...expertise,
      completedCount: index % 3,
      suspendedAt: index % 10 === 0 ? server.clock.now() : null,
    });
    if (index % 10 === 1) {
      await createBlock(server.context, owner, user);
    } else if (index % 10 === 2) {
      await createBlock(server.context, user, owner);
    } else if (user.isListed) {
      listedUsers.push({ ...user, ...expertise });
    }
  }
});

function rankByFormula(taskExpertise: Expertise): RankedResearcher[] {
  const countShared = (user: Expertise, kind: keyof Expertise): number =>
    user[kind].filter((label) => taskExpertise[kind].includes(label)).length;
  return listedUsers
    .map((user) => ({
      id: user.id,
      completedCount: user.completedCount,
      score:
        3 * countShared(user, 'fields') +
        2 * countShared(user, 'methods') +
        2 * countShared(user, 'instruments'),
    }))
    .filter((user) => user.score > 0)
    .sort(
      (first, second) =>
        second.score - first.score ||
        second.completedCount - first.completedCount ||
        (second.id > first.id ? 1 : -1),
    );
}

test('countAudience equals the number of users with an overlap for any tags', async () => {
  await fc.assert(
    fc.asyncProperty(expertiseArbitrary, async (taskExpertise) => {
      const query = { ...taskExpertise, techniques: taskExpertise.methods };

      expect(await countAudience(server.context, owner.id, query)).toBe(
        rankByFormula(taskExpertise).length,
      );
    }),
    { seed: 2, numRuns: 30 },
  );
});

test('rankResearchers equals the formula over all pages for any tags, page and sample size', async () => {
  const sizeArbitrary = fc.integer({ min: 3, max: 25 });
  await fc.assert(
    fc.asyncProperty(
      expertiseArbitrary,
      sizeArbitrary,
      sizeArbitrary,
      async ({ methods, ...taskExpertise }, rowCount, sampleUserCount) => {
        const task = await createTask(server.context, owner, {
          ...taskExpertise,
          techniques: methods,
        });
        const ranked: RankedResearcher[] = [];
        let page: RankedResearcher[];
        do {
          const request = { task, after: ranked.at(-1), rowCount, sampleUserCount };
          page = await rankResearchers(server.context, request);
          ranked.push(...page);
        } while (page.length === rowCount);

        expect(ranked).toEqual(rankByFormula({ ...taskExpertise, methods }));
      },
    ),
    { seed: 3, numRuns: 30 },
  );
});
